"""Development settings: local defaults for whatever the environment and `.env` leave unset."""

import secrets
from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dealwave.core.settings import Settings

PROJECT_DIRECTORY = Path(__file__).parents[2]
ENV_FILE = PROJECT_DIRECTORY / ".env"
EXCHANGE_RATES_URL = "https://rates.example/eurofxref-daily.xml"


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_file=ENV_FILE, env_ignore_empty=True, extra="ignore")

    database_url: str = "postgresql:///dealwave_dev"
    # Appended to the database name, so that each test suite has its own database.
    database_suffix: str = ""
    redis_url: str = "redis://localhost:6379/0"
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 5173
    smtp_catcher_port: int = 1025
    inbox_port: int = 8025
    public_url: str | None = None

    @property
    def database_name(self) -> str:
        return f"{make_url(self.database_url).database}{self.database_suffix}"

    @property
    def state_directory(self) -> Path:
        return PROJECT_DIRECTORY / ".dev-state" / self.database_name

    def build_database_url(self) -> str:
        url = make_url(self.database_url).set(database=self.database_name)
        return url.render_as_string(hide_password=False)


def load_secret_key(state_directory: Path) -> SecretStr:
    path = state_directory / "secret-key"
    if not path.exists():
        state_directory.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def load_dev_settings() -> Settings:
    environment = DevEnvironment()
    return Settings(
        _env_file=ENV_FILE,
        database_url=environment.build_database_url(),
        redis_url=environment.redis_url,
        redis_namespace=environment.database_name,
        secret_key=load_secret_key(environment.state_directory),
        public_url=environment.public_url or f"http://localhost:{environment.api_port}",
        media_directory=environment.state_directory / "media",
        smtp_host="127.0.0.1",
        smtp_port=environment.smtp_catcher_port,
        smtp_username=None,
        smtp_password=None,
        mail_from="Dealwave <no-reply@dealwave.example>",
        app_download_url=f"http://localhost:{environment.preview_port}",
        support_email="support@dealwave.example",
        exchange_rates_source=EXCHANGE_RATES_URL,
    )
