import pytest
from sqlalchemy import select

from promyk.accounts.models import Invite
from tests.accounts.helpers import register_account
from tests.helpers import advance_clock, get_error


@pytest.fixture
async def invite(staff_client):
    body = {"label": "Zofia Żak", "valid_days": 1}
    return (await staff_client.post("/staff/invites", json=body)).json()


async def register_with_invite(client, invite):
    return await register_account(client, role="sales", invite_code=invite["code"])


async def list_labels(staff_client):
    return [item["label"] for item in (await staff_client.get("/staff/invites")).json()["items"]]


async def test_an_invite_registers_a_salesperson(client, invite):
    assert (await register_with_invite(client, invite)).json()["profile"]["role"] == "sales"


async def test_an_open_invite_is_listed_without_its_code(staff_client, invite):
    assert await list_labels(staff_client) == ["Zofia Żak"]
    assert invite["code"] not in (await staff_client.get("/staff/invites")).text


async def test_a_used_invite_is_not_listed(staff_client, client, invite):
    await register_with_invite(client, invite)

    assert await list_labels(staff_client) == []


async def test_a_used_invite_forgets_its_label(client, invite, session_factory):
    await register_with_invite(client, invite)

    async with session_factory() as session:
        assert await session.scalar(select(Invite.label)) == ""


async def test_an_expired_invite_is_not_listed(staff, create_client, invite):
    with advance_clock(days=1, minutes=1):
        assert await list_labels(await create_client(staff)) == []


async def test_a_revoked_invite_is_refused(staff_client, client, invite):
    await staff_client.delete(f"/staff/invites/{invite['id']}")

    assert get_error(await register_with_invite(client, invite)) == (422, "invalid_invite")


async def test_revoking_a_used_invite_is_refused(staff_client, client, invite):
    await register_with_invite(client, invite)

    response = await staff_client.delete(f"/staff/invites/{invite['id']}")

    assert get_error(response) == (409, "invalid_invite")


async def test_only_staff_create_invites(salesperson_client):
    response = await salesperson_client.post("/staff/invites", json={"label": "A", "valid_days": 1})

    assert get_error(response) == (403, "forbidden")
