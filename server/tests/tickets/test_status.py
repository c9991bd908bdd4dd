import asyncio
from datetime import datetime

import pytest
import time_machine

from tests.tickets.builders import post_status, set_status

STATUSES = ["new", "assigned", "scheduled", "in_progress", "resolved", "closed"]
VISIT_TIME = "2027-01-12T08:00:00Z"

# One row per current status, and one column per target in the order of STATUSES.
STAFF_OUTCOMES = {
    "new": [409, 200, 200, 200, 200, 200],
    "assigned": [409, 409, 200, 200, 200, 200],
    "scheduled": [409, 409, 200, 200, 200, 200],
    "in_progress": [409, 409, 409, 409, 200, 200],
    "resolved": [409, 409, 409, 409, 409, 200],
    "closed": [409, 409, 409, 409, 409, 409],
}
CUSTOMER_OUTCOMES = {
    "new": [403, 403, 403, 403, 403, 403],
    "assigned": [403, 403, 403, 403, 403, 403],
    "scheduled": [403, 403, 403, 403, 403, 403],
    "in_progress": [403, 403, 403, 403, 403, 403],
    "resolved": [403, 200, 403, 403, 403, 200],
    "closed": [403, 403, 403, 403, 403, 403],
}


def list_cases(outcomes):
    return [
        (current, target, expected)
        for current, row in outcomes.items()
        for target, expected in zip(STATUSES, row, strict=True)
    ]


@pytest.fixture
async def ticket_in_current_status(staff_client, ticket, current):
    return ticket if current == "new" else await set_status(staff_client, ticket, current)


@pytest.mark.parametrize(("current", "target", "expected"), list_cases(STAFF_OUTCOMES))
async def test_staff_transition(staff_client, ticket_in_current_status, target, expected):
    response = await post_status(staff_client, ticket_in_current_status, target)

    assert response.status_code == expected


@pytest.mark.parametrize(("current", "target", "expected"), list_cases(CUSTOMER_OUTCOMES))
async def test_customer_transition(customer_client, ticket_in_current_status, target, expected):
    response = await post_status(customer_client, ticket_in_current_status, target)

    assert response.status_code == expected


@pytest.mark.parametrize("target", STATUSES)
async def test_nobody_else_changes_the_status(
    staff_client, salesperson_client, other_customer_client, ticket, target
):
    resolved = await set_status(staff_client, ticket, "resolved")

    assert (await post_status(salesperson_client, resolved, target)).status_code == 403
    assert (await post_status(other_customer_client, resolved, target)).status_code == 403


@pytest.mark.parametrize(
    ("attempted_at", "target", "expected_error"),
    [
        pytest.param("2027-02-15T23:59+01:00", "assigned", None, id="reopen on day 14"),
        pytest.param("2027-02-16T00:01+01:00", "assigned", "reopen_period_ended", id="day 15"),
        pytest.param("2027-02-16T00:01+01:00", "closed", None, id="close on day 15"),
    ],
)
async def test_the_reopen_period_is_14_days(
    create_client, staff, customer, ticket, attempted_at, target, expected_error
):
    with time_machine.travel(datetime.fromisoformat("2027-02-01T00:30+01:00").timestamp()):
        resolved = await set_status(await create_client(staff), ticket, "resolved")

    with time_machine.travel(datetime.fromisoformat(attempted_at).timestamp()):
        response = await post_status(await create_client(customer), resolved, target)

    assert (resolved["reopen_until"], response.json().get("code")) == ("2027-02-15", expected_error)


async def test_one_of_two_concurrent_changes_is_stale(staff_client, ticket):
    responses = await asyncio.gather(
        post_status(staff_client, ticket, "assigned"), post_status(staff_client, ticket, "resolved")
    )

    assert {response.json().get("code") for response in responses} == {None, "stale_status"}


async def test_the_event_records_the_note_and_the_visit(staff_client, ticket):
    scheduled = await set_status(
        staff_client, ticket, "scheduled", note="Leave the unit on.", scheduled_at=VISIT_TIME
    )

    event = scheduled["events"][-1]
    assert (event["body"], event["scheduled_at"]) == ("Leave the unit on.", VISIT_TIME)


async def test_rescheduling_keeps_the_technician(staff_client, ticket):
    scheduled = await set_status(staff_client, ticket, "scheduled", technician_name="Tomasz Bąk")

    moved = await set_status(staff_client, scheduled, "scheduled", scheduled_at=VISIT_TIME)

    assert (moved["technician_name"], moved["scheduled_at"]) == ("Tomasz Bąk", VISIT_TIME)


async def test_reopening_clears_the_past_visit(staff_client, customer_client, ticket):
    resolved = await set_status(staff_client, ticket, "resolved", scheduled_at=VISIT_TIME)

    reopened = await set_status(customer_client, resolved, "assigned")

    assert (reopened["scheduled_at"], reopened["resolved_at"]) == (None, None)


async def test_a_customer_cannot_book_a_visit(staff_client, customer_client, ticket):
    resolved = await set_status(staff_client, ticket, "resolved")

    response = await post_status(customer_client, resolved, "assigned", scheduled_at=VISIT_TIME)

    assert response.status_code == 403
