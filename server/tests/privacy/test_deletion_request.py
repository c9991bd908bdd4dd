from sqlalchemy import select

from promyk.accounts.models import Role
from promyk.privacy.models import DeletionRequest
from tests.accounts.helpers import build_headers, log_in, register_account
from tests.helpers import count_rows, get_error
from tests.rewards.helpers import get_stock


async def test_deleting_an_account_records_a_pending_request(
    customer, customer_client, session_factory
):
    response = await customer_client.delete("/me")

    async with session_factory() as session:
        request = (await session.scalars(select(DeletionRequest))).one()
    assert response.status_code == 204
    assert (request.user_id, request.done_at) == (customer.id, None)


async def test_deleting_an_account_ends_its_other_sessions(
    customer, customer_client, create_client
):
    other_phone = await create_client(customer)

    await customer_client.delete("/me")

    assert (await other_phone.get("/me")).status_code == 401


async def test_a_deleted_account_cannot_sign_in(anonymous_client):
    tokens = (await register_account(anonymous_client)).json()

    await anonymous_client.delete("/me", headers=build_headers(tokens))

    assert get_error(await log_in(anonymous_client)) == (403, "account_disabled")


async def test_deleting_an_account_cancels_its_pending_redemptions(
    reward, customer_client, staff_client
):
    await customer_client.delete("/me")

    assert (await staff_client.get("/staff/redemptions")).json()["items"] == []
    assert await get_stock(staff_client, reward) == 2


async def test_the_last_staff_account_cannot_be_deleted(staff_client, session_factory):
    response = await staff_client.delete("/me")

    assert get_error(response) == (409, "last_staff_account")
    assert await count_rows(session_factory, DeletionRequest) == 0


async def test_a_disabled_staff_account_does_not_count_as_a_successor(staff_client, create_profile):
    await create_profile(role=Role.STAFF, is_disabled=True)

    assert get_error(await staff_client.delete("/me")) == (409, "last_staff_account")
