"""The access matrix of the records that `customer` and `salesperson` own."""

from uuid import uuid4

from tests.contract.access_case import (
    CUSTOMER,
    CUSTOMERS,
    SALESPEOPLE,
    SALESPERSON,
    SIGNED_IN,
    STAFF,
)
from tests.contract.access_case import AccessCase as Case
from tests.installations.builders import build_installation_details
from tests.leads.builders import build_lead, build_lead_update
from tests.media.files import PDF_CONTENT, build_image
from tests.quotes.builders import build_quote, build_quote_update
from tests.rewards.helpers import build_reward

NEW_ID = {"id": str(uuid4())}


def build_quote_cases(records):
    sales_quote = {"quote_id": records["sales_quote_id"]}
    update, status = build_quote_update(), {"status": "sent"}
    return [
        Case("create_quote", SIGNED_IN, build_quote()),
        Case("create_quote", CUSTOMER, build_quote(id=records["quote_id"]), "replayed"),
        Case("create_quote", SALESPERSON, build_quote(lead_id=records["lead_id"]), "for a lead"),
        Case("list_quotes", SIGNED_IN),
        Case(
            "list_quotes",
            SALESPERSON | STAFF,
            None,
            "of a lead",
            params={"lead_id": records["lead_id"]},
        ),
        Case("list_customer_quotes", STAFF),
        Case("get_quote", CUSTOMER | SALESPERSON | STAFF),
        Case("get_quote", SALESPERSON | STAFF, None, "of a salesperson", sales_quote),
        Case("update_quote", CUSTOMER, update),
        Case("update_quote", SALESPERSON, update, "of a salesperson", sales_quote),
        Case("set_quote_status", SALESPERSON | STAFF, status),
        Case("delete_quote", CUSTOMER),
        Case("delete_quote", SALESPERSON, None, "of a salesperson", sales_quote),
        Case("request_contact", CUSTOMER, {}),
        Case("get_sales_summary", SALESPEOPLE),
    ]


def build_lead_cases(records):
    return [
        Case("create_lead", SALESPEOPLE, build_lead()),
        Case("create_lead", SALESPERSON, build_lead(id=records["lead_id"]), "replayed"),
        Case("list_leads", SALESPEOPLE | STAFF),
        Case("list_leads", SALESPEOPLE | STAFF, None, "searched", params={"search": "lodz"}),
        Case("get_lead", SALESPERSON | STAFF),
        Case("update_lead", SALESPERSON | STAFF, build_lead_update()),
        Case("delete_lead", SALESPERSON | STAFF),
        Case("assign_lead", STAFF, {"sales_id": records["sales_id"]}),
    ]


def build_media_cases(records):
    photo = {"files": {"file": build_image()}, "data": {"purpose": "ticket_attachment"}}
    document = {"files": {"file": PDF_CONTENT}, "data": {"purpose": "document"}}
    document_path = {"file_key": records["document_key"]}
    upload_path = {"file_key": records["customer_upload_key"]}
    return [
        Case("upload_file", CUSTOMERS | STAFF, **photo),
        Case("upload_file", STAFF, label="as a document", **document),
        Case("download_file", CUSTOMER | STAFF),
        Case("download_file", CUSTOMER | STAFF, None, "of a document", document_path),
        Case("download_file", CUSTOMER | STAFF, None, "not yet attached", upload_path),
        Case("download_thumbnail", CUSTOMER | STAFF),
    ]


def build_installation_cases(records):
    owner = {"customer_id": records["customer_id"]}
    document = NEW_ID | {"title": "Umowa", "file_key": records["document_upload_key"]}
    return [
        Case("list_installations", SIGNED_IN),
        Case("list_installations", SIGNED_IN, None, "of a customer", params=owner),
        Case("get_installation", CUSTOMER | STAFF),
        Case("create_installation", STAFF, build_installation_details(**NEW_ID, **owner)),
        Case("update_installation", STAFF, build_installation_details()),
        Case("add_document", STAFF, document),
        Case("remove_document", STAFF),
    ]


def build_ticket_cases(records):
    owner = {"customer_id": records["customer_id"]}
    report = {
        "installation_id": records["installation_id"],
        "category": "noise",
        "description": "The outdoor unit rattles.",
    }
    closing = {"expected_status": "resolved", "status": "closed"}
    attaching_callers = {"customer": CUSTOMER, "other_customer": set(), "staff": STAFF}
    return [
        Case("create_ticket", CUSTOMER | STAFF, report | NEW_ID),
        Case("create_ticket", CUSTOMER | STAFF, report | {"id": records["ticket_id"]}, "replayed"),
        Case("list_tickets", SIGNED_IN, None, "of a customer", params=owner),
        Case("get_ticket", CUSTOMER | STAFF),
        Case("change_ticket_status", CUSTOMER | STAFF, closing),
        Case("add_ticket_message", CUSTOMER | STAFF, NEW_ID | {"body": "Thank you."}),
        *(
            Case(
                "add_ticket_attachment",
                callers,
                NEW_ID | {"file_key": records[f"{uploader}_upload_key"]},
                f"uploaded by {uploader}",
            )
            for uploader, callers in attaching_callers.items()
        ),
        Case("list_ticket_queue", STAFF, params={"view": "all"}),
        Case("count_ticket_queue", STAFF),
    ]


def build_reward_cases(records):
    referral = {"friend_name": "Ewa Nowak", "friend_phone": "720000000", "consent": True}
    replayed_redemption = {
        "id": records["redemption_id"],
        "reward_id": records["reward_id"],
        "points": 100,
        "address": "Słoneczna 12, Łódź",
    }
    reward_update = {name: value for name, value in build_reward().items() if name != "id"}
    return [
        Case("create_referral", CUSTOMERS, referral),
        Case("list_referrals", CUSTOMERS),
        Case("list_staff_referrals", STAFF),
        Case("set_referral_status", STAFF, {"status": "contracted"}),
        Case("list_points_entries", CUSTOMERS),
        Case("list_rewards", SIGNED_IN),
        Case("get_reward", SIGNED_IN),
        Case("list_staff_rewards", STAFF),
        Case("create_reward", STAFF, build_reward()),
        Case("update_reward", STAFF, reward_update),
        Case("redeem_reward", CUSTOMER, replayed_redemption, "replayed"),
        Case("list_redemptions", CUSTOMERS),
        Case("get_redemption", CUSTOMER | STAFF),
        Case("cancel_redemption", CUSTOMER | STAFF),
        Case("list_staff_redemptions", STAFF),
        Case("ship_redemption", STAFF),
    ]
