"""Row access to installations and tickets."""

from uuid import UUID

from promyk.accounts.models import Profile, Role
from promyk.errors import ForbiddenError


def can_access_customer_record(user: Profile, customer_id: UUID | None) -> bool:
    """Staff find a customer by email address, so an unverified account may be somebody else's."""
    return user.role is Role.STAFF or (user.id == customer_id and user.is_email_verified)


def check_customer_record_access(user: Profile, customer_id: UUID | None) -> None:
    if not can_access_customer_record(user, customer_id):
        raise ForbiddenError("The record belongs to another customer, or email is not verified")
