import os

from promyk.settings import Settings

PLAIN_SETTING_NAMES = [
    "database_url",
    "redis_url",
    "redis_key_prefix",
    "public_base_url",
    "media_directory",
    "smtp_host",
    "mail_sender",
]


def build_environment(settings: Settings) -> dict[str, str]:
    """The variables from which another process loads the same settings."""
    return {
        **os.environ,
        **{name.upper(): str(getattr(settings, name)) for name in PLAIN_SETTING_NAMES},
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }
