"""The demo company works from Monday to Saturday, 08:00 to 18:00 Warsaw time."""

from datetime import UTC, datetime, time, timedelta

from promyk.clock import BUSINESS_TIME_ZONE, get_now

OPENING_TIME = time(8, 0, tzinfo=BUSINESS_TIME_ZONE)
WORKING_DAY = timedelta(hours=10)
WORKING_DAYS_PER_WEEK = 6
WORKING_WEEK = WORKING_DAYS_PER_WEEK * WORKING_DAY


def get_working_time(offset: timedelta) -> datetime:
    """Return the time at `offset` from now, on a clock that stops outside working hours."""
    now = get_now().astimezone(BUSINESS_TIME_ZONE)
    day_start = datetime.combine(now.date(), OPENING_TIME)
    week_start = day_start - timedelta(days=now.weekday())

    elapsed_today = min(max(now - day_start, timedelta()), WORKING_DAY)
    elapsed_this_week = min(now.weekday() * WORKING_DAY + elapsed_today, WORKING_WEEK)

    week_count, time_in_week = divmod(elapsed_this_week + offset, WORKING_WEEK)
    day_count, time_in_day = divmod(time_in_week, WORKING_DAY)
    return (week_start + timedelta(weeks=week_count, days=day_count) + time_in_day).astimezone(UTC)
