import asyncio
from uuid import uuid4

import pytest

from promyk.accounts.models import Role
from tests.accounts.helpers import get_profile, log_in
from tests.helpers import get_error


async def set_disabled(client, account_id, is_disabled):
    return await client.put(
        f"/staff/accounts/{account_id}/status", json={"is_disabled": is_disabled}
    )


async def list_names(client, **params):
    response = await client.get("/staff/accounts", params=params)
    return [account["full_name"] for account in response.json()["items"]]


@pytest.mark.parametrize("search", ["wisniewski", "marek@example", "+48 600 000 003"])
async def test_accounts_are_found_by_name_email_and_phone(
    staff_client, customer, salesperson, search
):
    assert await list_names(staff_client, search=search) == ["Marek Wiśniewski"]


async def test_accounts_are_filtered_by_role(staff_client, customer, salesperson):
    assert await list_names(staff_client, role="customer") == ["Anna Kowalska"]


async def test_disabling_refuses_sign_in(staff_client, client, registration):
    await set_disabled(staff_client, registration["profile"]["id"], True)

    assert get_error(await log_in(client)) == (403, "account_disabled")


async def test_enabling_allows_sign_in_but_restores_no_session(staff_client, client, registration):
    await set_disabled(staff_client, registration["profile"]["id"], True)

    await set_disabled(staff_client, registration["profile"]["id"], False)

    assert (await get_profile(client, registration)).status_code == 401
    assert (await log_in(client)).status_code == 200


async def test_the_last_staff_account_cannot_be_disabled(staff_client, staff):
    response = await set_disabled(staff_client, staff.id, True)

    assert get_error(response) == (409, "last_staff_account")


async def test_the_last_two_staff_cannot_disable_each_other_at_once(
    staff, staff_client, create_profile, create_client
):
    colleague = await create_profile(role=Role.STAFF)
    colleague_client = await create_client(colleague)

    responses = await asyncio.gather(
        set_disabled(staff_client, colleague.id, True),
        set_disabled(colleague_client, staff.id, True),
    )

    assert [response.status_code for response in responses].count(200) == 1


async def test_a_deleted_account_is_not_listed(staff_client, customer_client):
    await customer_client.delete("/me")

    assert await list_names(staff_client, role="customer") == []


async def test_a_deleted_account_cannot_be_enabled(staff_client, customer, customer_client):
    await customer_client.delete("/me")

    assert get_error(await set_disabled(staff_client, customer.id, False)) == (404, "not_found")


async def test_an_unknown_account_gives_404(staff_client):
    assert get_error(await set_disabled(staff_client, uuid4(), True)) == (404, "not_found")


async def test_only_staff_disable_accounts(salesperson_client, customer):
    response = await set_disabled(salesperson_client, customer.id, True)

    assert get_error(response) == (403, "forbidden")
