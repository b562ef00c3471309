"""Compare the models with the migrations, on a scratch database."""

import typer
from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory

from dev.database import prepare_database
from dev.settings import DevEnvironment

app = typer.Typer()


def prepare_scratch_config() -> Config:
    database_url = DevEnvironment(database_suffix="_migrations").build_database_url()
    prepare_database(database_url, drop_existing=True)
    return Config("alembic.ini", attributes={"database_url": database_url})


@app.command("check")
def check_migrations() -> None:
    """Fail when the models differ from the schema that the migrations build."""
    command.check(prepare_scratch_config())


@app.command("create")
def create_migration(message: str) -> None:
    """Write the next numbered revision from the model changes."""
    config = prepare_scratch_config()
    revision_number = int(ScriptDirectory.from_config(config).get_current_head() or 0) + 1
    command.revision(config, message, autogenerate=True, rev_id=f"{revision_number:04d}")


if __name__ == "__main__":
    app()
