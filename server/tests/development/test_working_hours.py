from datetime import datetime, timedelta

import pytest
import time_machine

from dev.demo.working_hours import get_working_time


@pytest.mark.parametrize(
    ("now", "offset_hours", "expected"),
    [
        pytest.param("2027-01-12T12:30+01:00", -2, "2027-01-12T10:30+01:00", id="same day"),
        pytest.param("2027-01-12T03:00+01:00", -2, "2027-01-11T16:00+01:00", id="before opening"),
        pytest.param("2027-01-12T23:00+01:00", -2, "2027-01-12T16:00+01:00", id="after closing"),
        pytest.param("2027-01-10T12:00+01:00", -2, "2027-01-09T16:00+01:00", id="on Sunday"),
        pytest.param("2027-01-11T09:00+01:00", -2, "2027-01-09T17:00+01:00", id="over Sunday"),
        pytest.param("2027-01-09T17:00+01:00", 4, "2027-01-11T11:00+01:00", id="future"),
        pytest.param("2027-03-29T09:00+02:00", -2, "2027-03-27T17:00+01:00", id="clock change"),
    ],
)
def test_an_offset_skips_nights_and_sundays(now, offset_hours, expected):
    with time_machine.travel(datetime.fromisoformat(now).timestamp(), tick=False):
        working_time = get_working_time(timedelta(hours=offset_hours))

    assert working_time == datetime.fromisoformat(expected)
