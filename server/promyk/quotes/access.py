from typing import Literal

from sqlalchemy import ColumnElement, true

from promyk.accounts.models import Profile, Role
from promyk.errors import ForbiddenError
from promyk.quotes.models import QuoteRow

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


def match_readable_quotes(user: Profile) -> ColumnElement[bool]:
    if user.role is Role.STAFF:
        return true()
    if user.role is Role.SALES:
        return QuoteRow.sales_id == user.id
    return QuoteRow.owner_id == user.id
