"""The `dealwave` command. A feature adds subcommands as `commands` in its `commands` module."""

import json
from pathlib import Path

import typer

from dealwave.core.command_runner import load_settings, report_errors
from dealwave.core.features import import_feature_modules
from dealwave.core.integrations import Integrations
from dealwave.core.logs import configure_logging
from dealwave.core.migrate import migrate_database
from dealwave.main import build_api
from dealwave.worker import create_worker

FORWARD_ARGUMENTS = {"allow_extra_args": True, "ignore_unknown_options": True}

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for module in import_feature_modules("commands"):
    app.add_typer(module.commands)


def start_celery(arguments: list[str]) -> None:
    configure_logging()
    create_worker(load_settings(), Integrations()).start(arguments)


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with report_errors():
        migrate_database(load_settings().database_url)
    typer.echo("The database schema is up to date.")


@app.command("worker", context_settings=FORWARD_ARGUMENTS)
def start_worker(context: typer.Context) -> None:
    """Run background jobs. Options such as --queues are passed to `celery worker`."""
    start_celery(["worker", *context.args])


@app.command("beat", context_settings=FORWARD_ARGUMENTS)
def start_beat(context: typer.Context) -> None:
    """Enqueue scheduled jobs. Run one instance; options are passed to `celery beat`."""
    start_celery(["beat", *context.args])


@app.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_api().openapi(), indent=2) + "\n")
