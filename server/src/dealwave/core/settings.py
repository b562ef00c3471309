"""Server configuration, read from environment variables and an optional `.env` file."""

from email.utils import parseaddr
from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "replace")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_namespace: str = "dealwave"
    secret_key: SecretStr
    public_url: str = "http://localhost:8000"
    media_directory: Path = Path("media")

    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Dealwave <no-reply@localhost>"

    app_download_url: str | None = None
    support_email: str | None = None
    paid_pitch_url: str | None = None
    exchange_rates_source: str | None = None

    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_sec: float = 60
    transcription_base_url: str | None = None
    transcription_model: str | None = None
    transcription_api_key: SecretStr | None = None

    @property
    def mail_from_address(self) -> str:
        return parseaddr(self.mail_from)[1]

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        text = secret_key.get_secret_value().lower()
        if len(text) < MIN_SECRET_LENGTH or any(marker in text for marker in PLACEHOLDER_MARKERS):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
