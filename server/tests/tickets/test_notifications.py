import socket

import pytest
from httpx import ASGITransport, AsyncClient

from dev.demo.catalog import COMPANY
from promyk.catalog.management import save_company
from promyk.main import create_app
from tests.installations.builders import create_installation
from tests.push.gateway_stub import register_token
from tests.tickets.builders import create_ticket, post_message, post_status, set_status

VISIT_TIME = "2027-01-12T08:00:00Z"
LATER_VISIT_TIME = "2027-01-13T13:30:00Z"


@pytest.fixture(autouse=True)
async def customer_device(customer_client):
    await register_token(customer_client)


@pytest.fixture
async def staff_client_without_redis(settings, staff_client):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        app = create_app(settings.model_copy(update={"redis_url": redis_url}))

        async with (
            app.router.lifespan_context(app),
            AsyncClient(
                transport=ASGITransport(app),
                base_url=staff_client.base_url,
                headers=staff_client.headers,
            ) as client,
        ):
            yield client


@pytest.fixture
async def scheduled_ticket(staff_client, ticket, push_gateway, deliver_mail):
    """Its booking is delivered first, so that later notifications have a known order."""
    scheduled = await set_status(staff_client, ticket, "scheduled", scheduled_at=VISIT_TIME)
    await push_gateway.deliver_pushes()
    await deliver_mail()
    return scheduled


async def test_a_status_change_is_pushed(staff_client, ticket, push_gateway):
    await set_status(staff_client, ticket, "scheduled")

    [push] = await push_gateway.deliver_pushes()

    assert push["data"] == {
        "event": "ticket.status",
        "ticket_id": ticket["id"],
        "status": "scheduled",
    }


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("pl", "Wizyta serwisanta jest zaplanowana. Termin: 12.01.2027, godz. 09:00."),
        ("en", "Your technician is booked. Visit: 12 January 2027 at 09:00."),
    ],
)
async def test_a_push_gives_warsaw_time_in_the_customers_language(
    staff_client, customer_client, ticket, push_gateway, language, expected
):
    await customer_client.patch("/me", json={"language": language})
    await set_status(staff_client, ticket, "scheduled", scheduled_at=VISIT_TIME)

    [push] = await push_gateway.deliver_pushes()

    assert push["message"] == expected


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("pl", "Zmieniliśmy termin wizyty. Termin: 13.01.2027, godz. 14:30."),
        ("en", "We have rescheduled your visit. Visit: 13 January 2027 at 14:30."),
    ],
)
async def test_a_push_says_that_the_visit_was_rescheduled(
    staff_client, customer_client, scheduled_ticket, push_gateway, language, expected
):
    await customer_client.patch("/me", json={"language": language})
    await set_status(staff_client, scheduled_ticket, "scheduled", scheduled_at=LATER_VISIT_TIME)

    pushes = await push_gateway.deliver_pushes()

    assert pushes[-1]["message"] == expected


@pytest.mark.parametrize(
    ("scheduled_at", "expected"),
    [
        pytest.param(LATER_VISIT_TIME, "Zmieniliśmy termin wizyty", id="another time"),
        pytest.param(VISIT_TIME, "Wizyta serwisanta jest zaplanowana", id="the same time"),
    ],
)
async def test_only_a_changed_visit_time_is_mailed_as_rescheduled(
    staff_client, scheduled_ticket, deliver_mail, scheduled_at, expected
):
    await set_status(staff_client, scheduled_ticket, "scheduled", scheduled_at=scheduled_at)

    newest_mail, _ = await deliver_mail()

    assert newest_mail.subject == f"Zgłoszenie {scheduled_ticket['number']}: {expected}"


async def test_the_status_mail_names_the_status_once(staff_client, ticket, deliver_mail):
    await set_status(staff_client, ticket, "in_progress")

    [mail] = await deliver_mail()

    assert mail.text.count("Naprawa jest w toku") == 1


async def test_the_status_mail_quotes_the_note(staff_client, ticket, deliver_mail):
    await set_status(staff_client, ticket, "assigned", note="Proszę nie wyłączać pompy.")

    [mail] = await deliver_mail()

    assert "Proszę nie wyłączać pompy." in mail.text


@pytest.mark.parametrize(
    ("disabled_setting", "expected_counts"),
    [("push_notifications_enabled", (0, 1)), ("email_notifications_enabled", (1, 0))],
)
async def test_respects_the_notification_settings(
    staff_client,
    customer_client,
    ticket,
    push_gateway,
    deliver_mail,
    disabled_setting,
    expected_counts,
):
    await customer_client.patch("/me", json={disabled_setting: False})

    await set_status(staff_client, ticket, "assigned")

    assert (len(await push_gateway.deliver_pushes()), len(await deliver_mail())) == expected_counts


async def test_only_a_staff_message_is_pushed(staff_client, customer_client, ticket, push_gateway):
    await post_message(customer_client, ticket)
    await post_message(staff_client, ticket)

    pushes = await push_gateway.deliver_pushes()

    assert [push["data"]["event"] for push in pushes] == ["ticket.message"]


async def test_an_unverified_account_gets_no_push(
    staff_client, create_profile, create_client, push_gateway
):
    customer = await create_profile(email_verified_at=None)
    await register_token(await create_client(customer), "device-b")

    await create_ticket(staff_client, await create_installation(staff_client, customer))

    assert await push_gateway.deliver_pushes() == []


@pytest.mark.parametrize(
    ("category", "expected"),
    [("no_heat", ["serwis@example.com"]), ("leak", ["serwis@example.com"]), ("noise", [])],
)
async def test_an_urgent_report_mails_the_service_address_once(
    session_factory, customer_client, installation, deliver_mail, category, expected
):
    async with session_factory.begin() as session:
        await save_company(session, COMPANY)

    ticket = await create_ticket(customer_client, installation, category=category)
    await create_ticket(customer_client, installation, category=category, id=ticket["id"])

    assert [address for mail in await deliver_mail() for address in mail.to] == expected


async def test_the_urgent_mail_groups_the_phone_digits(
    session_factory, customer_client, installation, deliver_mail
):
    async with session_factory.begin() as session:
        await save_company(session, COMPANY)
    await customer_client.patch("/me", json={"phone": "600100200"})
    await create_ticket(customer_client, installation, category="leak")

    [mail] = await deliver_mail()

    assert "Telefon: 600 100 200" in mail.text


async def test_with_redis_down_the_change_succeeds_and_the_sweep_notifies(
    staff_client_without_redis, ticket, push_gateway, deliver_mail
):
    response = await post_status(staff_client_without_redis, ticket, "assigned")

    assert response.status_code == 200
    assert (len(await push_gateway.deliver_pushes()), len(await deliver_mail())) == (1, 1)
