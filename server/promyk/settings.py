"""Configuration, read from environment variables and validated at start-up."""

from pathlib import Path
from typing import Annotated, Literal

from aiosmtplib import SMTP
from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    NameEmail,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 20


class DatabaseSettings(BaseSettings):
    """The subset that migrations and administrative commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    # RFC 7518, section 3.2: an HS256 key has at least 256 bits.
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])]
    app_base_url: str = Field(default="promyk://", pattern=r"^[a-z][a-z0-9+.-]*://(\S*/)?$")
    media_directory: Path

    redis_url: RedisDsn
    redis_key_prefix: str = "promyk:"

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65_535)
    smtp_tls_mode: Literal["starttls", "implicit"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: NameEmail

    push_gateway_url: AnyHttpUrl | None = None
    push_gateway_token: SecretStr | None = None

    # Scales every rate limit, for example where many users share one IP address.
    rate_limit_multiplier: PositiveInt = 1

    def create_smtp_client(self) -> SMTP:
        """TLS is mandatory. By default aiosmtplib would fall back to plaintext."""
        return SMTP(
            hostname=self.smtp_host,
            port=self.smtp_port,
            username=self.smtp_username,
            password=self.smtp_password.get_secret_value() if self.smtp_password else None,
            use_tls=self.smtp_tls_mode == "implicit",
            start_tls=self.smtp_tls_mode == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
