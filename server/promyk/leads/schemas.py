from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from promyk.schemas import Email, MultilineText, PersonName, Phone, Schema, SingleLineText

City = Annotated[SingleLineText, Field(max_length=100)]
Notes = Annotated[MultilineText, Field(max_length=2000)]


class LeadFilter(StrEnum):
    ALL = "all"
    CONTACT_REQUESTS = "contact_requests"
    UNASSIGNED = "unassigned"


class LeadUpdate(Schema):
    name: PersonName
    phone: Phone
    email: Email | None
    city: City
    notes: Notes


class LeadCreate(LeadUpdate):
    id: UUID


class Lead(Schema):
    id: UUID
    sales_id: UUID | None = Field(description="Null for a contact request that is unassigned.")
    sales_name: str | None
    is_contact_request: bool
    is_awaiting_contact: bool = Field(
        description="True for a contact request until one of its quotes has left draft."
    )
    name: str
    phone: str
    email: str | None
    city: str
    notes: str
    quote_count: int
    created_at: datetime
    updated_at: datetime


class ContactRequestCreate(Schema):
    """The name, phone and email come from the customer's profile."""

    city: City = ""
    notes: Notes = ""


class LeadAssignment(Schema):
    sales_id: UUID


class Salesperson(Schema):
    id: UUID
    full_name: str
    phone: str
    email: str
