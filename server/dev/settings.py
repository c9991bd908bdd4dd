"""Settings of the development stack. Every environment variable is optional:

DATABASE_URL      the PostgreSQL server       postgresql://localhost:5432/postgres
DATABASE_NAME     the stack's database on it  promyk_dev
REDIS_URL         the Redis server            redis://localhost:6379/0
BIND_HOST         interface of API and inbox  0.0.0.0, so that a phone can connect
API_PORT                                      8000
SMTP_PORT                                     1025
INBOX_PORT                                    8025
PUBLIC_BASE_URL   base of mailed links        http://localhost:API_PORT
APP_BASE_URL      what a mailed link opens    promyk://, or a preview's http://localhost:8081/

The Redis key prefix and the media directory follow DATABASE_NAME, so stacks share nothing. Other
variables of promyk.settings.Settings apply as in production.
"""

import os
from pathlib import Path

from aiosmtplib import SMTP
from pydantic import AnyUrl

from dev.postgres import get_database_url
from promyk.settings import Settings

DATABASE_NAME = os.environ.get("DATABASE_NAME", "promyk_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
BIND_HOST = os.environ.get("BIND_HOST", "0.0.0.0")
API_PORT = int(os.environ.get("API_PORT", "8000"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "1025"))
INBOX_PORT = int(os.environ.get("INBOX_PORT", "8025"))

SMTP_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Allows plain HTTP links and plaintext SMTP, which production refuses."""

    public_base_url: AnyUrl = AnyUrl(f"http://localhost:{API_PORT}")
    rate_limit_multiplier: int = 100

    def create_smtp_client(self) -> SMTP:
        return SMTP(hostname=self.smtp_host, port=self.smtp_port, start_tls=False)


def load_dev_settings() -> DevSettings:
    return DevSettings(
        database_url=get_database_url(DATABASE_NAME),
        redis_url=REDIS_URL,
        redis_key_prefix=f"{DATABASE_NAME}:",
        secret_key="development-only-secret-key-0123456789",
        media_directory=SERVER_DIRECTORY / "var" / DATABASE_NAME / "media",
        smtp_host=SMTP_HOST,
        smtp_port=SMTP_PORT,
        mail_sender="Promyk <no-reply@example.com>",
    )
