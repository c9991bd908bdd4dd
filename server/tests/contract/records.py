"""One record of every kind, created through the API."""

from tests.catalog.builders import (
    build_company,
    build_product,
    build_program,
    save_product,
    save_program,
)
from tests.content.builders import build_content
from tests.installations.builders import create_document, create_installation
from tests.leads.builders import assign_lead, create_lead
from tests.media.files import PDF_CONTENT, upload_file
from tests.quotes.builders import create_quote
from tests.referrals.helpers import refer_friend, set_referral_status
from tests.rewards.helpers import build_reward, redeem_reward
from tests.tickets.builders import create_ticket, post_attachment, set_status


def get_json(response):
    return response.raise_for_status().json()


async def create_company_records(staff_client, index):
    get_json(await staff_client.put("/staff/company", json=build_company()))
    product = await save_product(staff_client, build_product(model=f"Magazyn {index}"))
    program = await save_program(staff_client, build_program())
    content = await staff_client.post("/staff/content", json=build_content())
    invite = await staff_client.post("/staff/invites", json={"label": "Ewa", "valid_days": 7})

    return {
        "product_id": get_json(product)["id"],
        "program_id": get_json(program)["id"],
        "content_id": get_json(content)["id"],
        "invite_id": get_json(invite)["id"],
    }


async def create_sales_records(clients, salesperson):
    """`quote_id` is the customer's, and its contact request is assigned to the salesperson."""
    quote = await create_quote(clients["customer"])
    path = f"/quotes/{quote['id']}/contact-request"
    contact_request_id = get_json(await clients["customer"].post(path, json={}))["lead_id"]
    get_json(await assign_lead(clients["staff"], contact_request_id, salesperson))

    lead = await create_lead(clients["salesperson"])
    sales_quote = await create_quote(clients["salesperson"], lead_id=lead["id"])
    await create_quote(clients["salesperson"], lead_id=lead["id"])
    return {"quote_id": quote["id"], "lead_id": lead["id"], "sales_quote_id": sales_quote["id"]}


async def create_service_records(clients, customer):
    """The ticket is resolved, so that both its customer and staff may close it."""
    installation = await create_installation(clients["staff"], customer)
    document = await create_document(clients["staff"], installation)
    ticket = await create_ticket(clients["customer"], installation)
    [attachment] = get_json(await post_attachment(clients["customer"], ticket))["attachments"]
    await set_status(clients["staff"], ticket, "resolved")

    return {
        "installation_id": installation["id"],
        "document_id": document["id"],
        "document_key": document["file"]["file_key"],
        "ticket_id": ticket["id"],
        "file_key": attachment["file"]["file_key"],
        "customer_upload_key": await upload_file(clients["customer"]),
        "other_customer_upload_key": await upload_file(clients["other_customer"]),
        "staff_upload_key": await upload_file(clients["staff"]),
        "document_upload_key": await upload_file(clients["staff"], PDF_CONTENT, "document"),
    }


async def create_reward_records(clients, index):
    """The customer is left with 400 points, and the reward costs 100."""
    customer_client, staff_client = clients["customer"], clients["staff"]
    contracted = get_json(await refer_friend(customer_client, friend_phone=f"70000000{index}"))
    get_json(await set_referral_status(staff_client, contracted["id"], "contracted"))
    submitted = get_json(await refer_friend(customer_client, friend_phone=f"71000000{index}"))

    reward = get_json(await staff_client.post("/staff/rewards", json=build_reward(points_cost=100)))
    redemption = get_json(await redeem_reward(customer_client, reward))
    return {
        "referral_id": submitted["id"],
        "reward_id": reward["id"],
        "redemption_id": redemption["id"],
    }


async def create_records(clients, customer, salesperson, index=0):
    """Return the IDs by the name of their parameter. Each call needs its own one-digit `index`."""
    return {
        "account_id": str(customer.id),
        "customer_id": str(customer.id),
        "sales_id": str(salesperson.id),
        **await create_company_records(clients["staff"], index),
        **await create_sales_records(clients, salesperson),
        **await create_service_records(clients, customer),
        **await create_reward_records(clients, index),
    }
