"""Celery with the development stand-ins: `celery --app dev.worker worker`."""

import logging

from dealwave.core.logs import configure_logging
from dealwave.worker import create_worker
from dev.settings import DevEnvironment, load_dev_settings
from dev.stand_ins.internet import DEV_INTEGRATIONS

configure_logging(logging.WARNING)
app = create_worker(load_dev_settings(), DEV_INTEGRATIONS)
app.conf.beat_schedule_filename = str(DevEnvironment().state_directory / "beat-schedule")
app.conf.imports = ["dev.seed.pitch_publication"]
