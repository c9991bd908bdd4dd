from uuid import uuid4

import pytest

from tests.installations.builders import create_installation
from tests.leads.builders import assign_lead, list_leads
from tests.media.files import PDF_CONTENT, upload_file
from tests.privacy.personal_data import (
    CITY,
    DELIVERY_ADDRESS,
    EMAIL,
    FILE_NAME,
    FRIEND_NAME,
    FRIEND_PHONE,
    FULL_NAME,
    PHONE,
    SERIAL_NUMBER,
    STREET,
    TEXT,
)
from tests.quotes.builders import create_quote
from tests.referrals.helpers import refer_friend, set_referral_status
from tests.rewards.helpers import build_reward, redeem_reward
from tests.tickets.builders import create_ticket, post_attachment, post_message, set_status

COMPANY = {
    "name": "Promyk Energia",
    "address": "ul. Firmowa 1, Radom",
    "tax_id": "1234563218",
    "phone": "420000100",
    "emergency_phone": "600000112",
    "email": "office@example.com",
    "service_email": "service@example.com",
    "privacy_notice": {"pl": "Chronimy dane.", "en": "We protect data."},
}


@pytest.fixture(autouse=True)
def use_empty_media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)


@pytest.fixture
async def company(staff_client):
    (await staff_client.put("/staff/company", json=COMPANY)).raise_for_status()


@pytest.fixture
async def customer(create_profile):
    return await create_profile(full_name=FULL_NAME, email=EMAIL, phone=PHONE)


@pytest.fixture
async def contact_request(company, customer_client, staff_client, salesperson):
    """The customer's quote, with a lead that staff assigned to the salesperson."""
    quote = await create_quote(customer_client)
    body = {"city": CITY, "notes": TEXT}
    await customer_client.post(f"/quotes/{quote['id']}/contact-request", json=body)

    [lead] = await list_leads(staff_client)
    return (await assign_lead(staff_client, lead["id"], salesperson)).raise_for_status().json()


@pytest.fixture
async def installation(staff_client, customer):
    equipment = {"category": "tank", "name": "SGW", "quantity": 1, "serial_number": SERIAL_NUMBER}
    installation = await create_installation(
        staff_client, customer, address=STREET, city=CITY, equipment=[equipment]
    )

    file_key = await upload_file(staff_client, PDF_CONTENT, "document", name=FILE_NAME)
    document = {"id": str(uuid4()), "title": f"Umowa: {FULL_NAME}", "file_key": file_key}
    await staff_client.post(f"/staff/installations/{installation['id']}/documents", json=document)
    return installation


@pytest.fixture
async def ticket(company, push_gateway, customer_client, staff_client, installation):
    """An urgent ticket in progress, with a photo, messages, and mail and a push that are unsent."""
    await customer_client.put("/me/push-token", json={"token": "device", "platform": "ios"})
    ticket = await create_ticket(customer_client, installation, category="leak", description=TEXT)

    await post_attachment(customer_client, ticket)
    await post_message(customer_client, ticket, TEXT)
    await post_message(staff_client, ticket, f"Dzień dobry, {FULL_NAME}")
    return await set_status(staff_client, ticket, "in_progress", note=f"Jedziemy na {STREET}")


@pytest.fixture
async def reward(customer_client, staff_client):
    """Costs 200 points and had 3 in stock. The customer has one shipped and one pending."""
    referral = await refer_friend(
        customer_client, friend_name=FRIEND_NAME, friend_phone=FRIEND_PHONE
    )
    await set_referral_status(staff_client, referral.json()["id"], "contracted")
    reward = (await staff_client.post("/staff/rewards", json=build_reward(points_cost=200))).json()

    shipped = await redeem_reward(customer_client, reward, address=DELIVERY_ADDRESS)
    await staff_client.post(f"/staff/redemptions/{shipped.json()['id']}/ship")
    await redeem_reward(customer_client, reward, address=DELIVERY_ADDRESS)
    return reward


@pytest.fixture
async def full_account(
    contact_request, ticket, reward, customer, customer_client, other_customer_client, staff_client
):
    """The customer has used every feature."""
    await customer_client.post("/auth/magic", json={"email": EMAIL})
    await upload_file(customer_client, name=FILE_NAME)
    await create_installation(staff_client, customer, address=STREET)
    await refer_friend(other_customer_client, friend_name=FULL_NAME, friend_phone=PHONE)
