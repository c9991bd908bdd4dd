from promyk.privacy import export
from tests.helpers import get_error
from tests.installations.builders import create_installation
from tests.leads.builders import create_lead
from tests.privacy.personal_data import PERSONAL_VALUES
from tests.quotes.builders import create_quote


async def count_exported_records(client):
    data = (await client.get("/me/export")).json()
    return {name: len(value) for name, value in data.items() if isinstance(value, list) and value}


async def test_the_export_holds_all_of_a_customers_data(full_account, customer_client):
    response = await customer_client.get("/me/export")

    assert [value for value in PERSONAL_VALUES if value not in response.text] == []


async def test_the_export_reads_every_page(full_account, customer_client, monkeypatch):
    monkeypatch.setattr(export, "MAX_PAGE_SIZE", 1)

    assert await count_exported_records(customer_client) == {
        "quotes": 1,
        "installations": 2,
        "tickets": 1,
        "referrals": 1,
        "redemptions": 2,
        "points_history": 3,
    }


async def test_a_salesperson_exports_only_their_own_leads_and_quotes(
    contact_request, salesperson_client
):
    await create_lead(salesperson_client)
    await create_quote(salesperson_client)

    assert await count_exported_records(salesperson_client) == {"quotes": 1, "leads": 1}


async def test_staff_export_no_customer_record(full_account, staff_client):
    assert await count_exported_records(staff_client) == {}


async def test_an_unverified_account_exports_no_installation(
    create_profile, create_client, staff_client
):
    profile = await create_profile(email_verified_at=None)
    await create_installation(staff_client, profile)

    assert await count_exported_records(await create_client(profile)) == {}


async def test_the_privacy_notice_needs_no_account(company, anonymous_client):
    assert (await anonymous_client.get("/privacy-notice")).json() == {
        "name": "Promyk Energia",
        "address": "ul. Firmowa 1, Radom",
        "email": "office@example.com",
        "privacy_notice": {"pl": "Chronimy dane.", "en": "We protect data."},
    }


async def test_the_privacy_notice_is_missing_until_staff_write_it(anonymous_client):
    assert get_error(await anonymous_client.get("/privacy-notice")) == (404, "not_found")
