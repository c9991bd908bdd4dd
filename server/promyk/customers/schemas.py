from datetime import datetime
from uuid import UUID

from promyk.schemas import Schema


class CustomerContact(Schema):
    id: UUID
    full_name: str
    phone: str
    email: str


class Customer(CustomerContact):
    is_email_verified: bool
    created_at: datetime
    installation_count: int
    city: str | None
