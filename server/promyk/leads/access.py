from sqlalchemy import ColumnElement, bindparam, true

from promyk.accounts.models import Profile, Role
from promyk.errors import ForbiddenError
from promyk.leads.models import LeadRow


def check_lead_access(user: Profile, lead: LeadRow) -> None:
    if user.role is not Role.STAFF and lead.sales_id != user.id:
        raise ForbiddenError(f"Lead {lead.id} is not assigned to this user")


def match_accessible_leads(role: Role) -> ColumnElement[bool]:
    """The statement takes the parameter `user_id`."""
    return true() if role is Role.STAFF else LeadRow.sales_id == bindparam("user_id")
