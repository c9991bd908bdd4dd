import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from promyk.accounts.models import Profile, Role
from promyk.privacy import tasks
from promyk.privacy.models import DeletionRequest
from promyk.privacy.purge import purge_account
from promyk.privacy.tasks import purge_deleted_accounts
from promyk.worker import TASK_INTERVALS
from tests.accounts.helpers import register_account
from tests.installations.builders import create_document, create_installation
from tests.leads.builders import create_lead, list_leads
from tests.privacy.personal_data import EMAIL, PERSONAL_VALUES
from tests.privacy.scan import (
    LIST_TABLES_THAT_REFER_TO_PROFILES,
    dump_tables,
    find_values,
    list_media_files,
)
from tests.quotes.builders import create_quote, list_quote_ids
from tests.referrals.helpers import list_referrals
from tests.rewards.helpers import build_reward
from tests.tickets.builders import create_ticket


@pytest.fixture
def delete_and_purge(settings):
    async def _delete_and_purge(client):
        (await client.delete("/me")).raise_for_status()
        await purge_deleted_accounts(settings)

    return _delete_and_purge


async def test_the_full_account_has_rows_in_every_table_that_refers_to_profiles(
    full_account, session_factory
):
    """When this fails for a new table, make the full_account fixture use its feature."""
    tables = await dump_tables(session_factory, LIST_TABLES_THAT_REFER_TO_PROFILES)

    # Knowledge content is the company's, and refers to a profile only as its file's uploader.
    assert [table for table, rows in tables.items() if not rows] == ["content"]


async def test_the_scan_finds_every_value_before_the_purge(full_account, session_factory):
    matches = await find_values(session_factory, PERSONAL_VALUES)

    assert {value for _table, value in matches} == PERSONAL_VALUES


async def test_no_table_holds_personal_data_after_the_purge(
    full_account, customer_client, delete_and_purge, session_factory
):
    await delete_and_purge(customer_client)

    assert await find_values(session_factory, PERSONAL_VALUES) == set()


async def test_only_the_deletion_request_holds_the_user_id_after_the_purge(
    full_account, customer, customer_client, delete_and_purge, session_factory
):
    await delete_and_purge(customer_client)

    user_id = str(customer.id)
    assert await find_values(session_factory, [user_id]) == {("deletion_requests", user_id)}


async def test_the_purge_deletes_the_files(
    full_account, customer_client, delete_and_purge, settings
):
    assert len(list_media_files(settings)) == 5

    await delete_and_purge(customer_client)

    assert list_media_files(settings) == []


async def test_an_anonymised_ticket_keeps_its_category_status_and_dates(
    ticket, customer_client, staff_client, delete_and_purge
):
    await delete_and_purge(customer_client)

    kept = (await staff_client.get(f"/tickets/{ticket['id']}")).json()
    assert (kept["category"], kept["status"], kept["customer"]) == ("leak", "in_progress", None)
    assert (kept["created_at"], kept["updated_at"]) == (ticket["created_at"], ticket["updated_at"])
    assert [event["status"] for event in kept["events"]] == ["new", "in_progress"]


async def test_an_anonymised_ticket_stays_in_the_queue(
    ticket, customer_client, staff_client, delete_and_purge
):
    await delete_and_purge(customer_client)

    [queued] = (await staff_client.get("/staff/tickets")).json()["items"]
    assert (queued["id"], queued["customer_name"], queued["preview"]) == (ticket["id"], None, "")


async def test_the_purge_marks_the_request_done(customer_client, delete_and_purge, session_factory):
    await delete_and_purge(customer_client)

    async with session_factory() as session:
        assert (await session.scalars(select(DeletionRequest.done_at))).one() is not None


async def test_a_second_purge_changes_nothing(
    full_account, customer_client, delete_and_purge, session_factory, settings
):
    await delete_and_purge(customer_client)
    tables = await dump_tables(session_factory)

    await purge_deleted_accounts(settings)

    assert await dump_tables(session_factory) == tables


async def test_two_workers_can_purge_at_once(
    full_account, customer_client, session_factory, settings
):
    await customer_client.delete("/me")

    await asyncio.gather(purge_deleted_accounts(settings), purge_deleted_accounts(settings))

    assert await find_values(session_factory, PERSONAL_VALUES) == set()


async def test_a_failed_purge_holds_back_no_other_account(
    customer, customer_client, other_customer_client, delete_and_purge, session_factory, monkeypatch
):
    async def fail_for_customer(session, user_id):
        await purge_account(session, user_id)
        if user_id == customer.id:
            raise SQLAlchemyError

    monkeypatch.setattr(tasks, "purge_account", fail_for_customer)
    await customer_client.delete("/me")

    await delete_and_purge(other_customer_client)

    async with session_factory() as session:
        assert (await session.scalars(select(Profile.id))).all() == [customer.id]


async def test_the_purge_keeps_the_records_of_other_customers(
    full_account,
    customer_client,
    other_customer,
    other_customer_client,
    staff_client,
    delete_and_purge,
):
    installation = await create_installation(staff_client, other_customer)
    document = await create_document(staff_client, installation)
    ticket = await create_ticket(other_customer_client, installation)

    await delete_and_purge(customer_client)

    download = await other_customer_client.get(f"/media/{document['file']['file_key']}")
    assert download.status_code == 200
    assert (await other_customer_client.get(f"/tickets/{ticket['id']}")).json() == ticket


async def test_a_referral_of_the_user_stays_without_name_and_phone(
    full_account, customer_client, other_customer_client, delete_and_purge
):
    await delete_and_purge(customer_client)

    [referral] = await list_referrals(other_customer_client)
    assert (referral["friend_name"], referral["friend_phone"]) == (None, None)


async def test_the_address_can_register_again_after_the_purge(
    customer_client, anonymous_client, delete_and_purge
):
    await delete_and_purge(customer_client)

    assert (await register_account(anonymous_client, email=EMAIL)).status_code == 201


async def test_a_quote_for_a_purged_contact_request_is_saved_without_it(
    contact_request, customer_client, salesperson_client, delete_and_purge
):
    await delete_and_purge(customer_client)

    quote = await create_quote(salesperson_client, lead_id=contact_request["id"])

    assert quote["lead_id"] is None


async def test_the_purge_of_a_salesperson_erases_them_and_their_leads(
    contact_request, salesperson, salesperson_client, delete_and_purge, session_factory
):
    lead = await create_lead(salesperson_client, name="Prospect Unikalny")
    quote = await create_quote(salesperson_client, lead_id=lead["id"], status="sent")

    await delete_and_purge(salesperson_client)

    values = [salesperson.full_name, salesperson.email, lead["name"], quote["id"]]
    assert await find_values(session_factory, values) == set()


async def test_the_purge_of_a_salesperson_unassigns_contact_requests(
    contact_request, salesperson_client, customer_client, staff_client, delete_and_purge
):
    await delete_and_purge(salesperson_client)

    [lead] = await list_leads(staff_client)
    assert (lead["id"], lead["sales_id"]) == (contact_request["id"], None)
    assert len(await list_quote_ids(customer_client)) == 1


async def test_the_purge_of_a_staff_member_keeps_what_they_did_for_the_company(
    ticket, staff_client, customer_client, create_profile, delete_and_purge, settings
):
    await create_profile(role=Role.STAFF)
    await staff_client.post("/staff/rewards", json=build_reward())
    files = list_media_files(settings)

    await delete_and_purge(staff_client)

    assert (await customer_client.get(f"/tickets/{ticket['id']}")).json() == ticket
    assert len((await customer_client.get("/rewards")).json()["items"]) == 1
    assert list_media_files(settings) == files


def test_beat_runs_the_purge_hourly():
    assert TASK_INTERVALS[purge_deleted_accounts] == timedelta(hours=1)
