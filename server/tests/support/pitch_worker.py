"""The target of a worker process that a test kills."""

import asyncio

from dealwave.core.runtime import Runtime
from dealwave.pitches.tasks import generate_pitch
from dev.stand_ins.internet import DEV_INTEGRATIONS


def run_generation_job(settings, pitch_id):
    asyncio.run(generate_pitch(Runtime(settings, DEV_INTEGRATIONS), pitch_id))
