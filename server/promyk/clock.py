from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Warsaw")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_business_date() -> date:
    return datetime.now(BUSINESS_TIME_ZONE).date()
