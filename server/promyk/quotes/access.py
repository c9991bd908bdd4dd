from typing import Literal

from sqlalchemy import ColumnElement, bindparam, true

from promyk.accounts.models import Profile, Role
from promyk.errors import ConflictError, ErrorCode, ForbiddenError
from promyk.quotes.models import QuoteRow
from promyk.quotes.schemas.quote import QuoteStatus

QuoteAction = Literal["read", "edit", "set_status"]


def check_quote_access(user: Profile, quote: QuoteRow, action: QuoteAction) -> None:
    is_owner = quote.owner_id == user.id
    is_responsible = quote.sales_id == user.id or user.role is Role.STAFF
    is_allowed = {
        "read": is_owner or is_responsible,
        "edit": is_owner,
        "set_status": is_responsible,
    }
    if not is_allowed[action]:
        raise ForbiddenError(f"Action {action} on quote {quote.id} is not allowed for this user")


def check_not_locked(user: Profile, quote: QuoteRow) -> None:
    """A status refers to the price it was set on, so a customer changes only a draft."""
    if user.role is Role.CUSTOMER and quote.status is not QuoteStatus.DRAFT:
        raise ConflictError(
            f"A customer cannot change quote {quote.id}, which has status {quote.status}",
            code=ErrorCode.QUOTE_LOCKED,
        )


def match_readable_quotes(role: Role) -> ColumnElement[bool]:
    """The statement takes the parameter `user_id`."""
    if role is Role.STAFF:
        return true()
    if role is Role.SALES:
        return QuoteRow.sales_id == bindparam("user_id")
    return QuoteRow.owner_id == bindparam("user_id")
