from uuid import UUID

from fastapi import APIRouter, Depends

from promyk.accounts import administration, invites
from promyk.accounts.dependencies import require_role
from promyk.accounts.models import Role
from promyk.accounts.schemas import (
    AccountStatus,
    AccountSummary,
    InviteCreate,
    IssuedInvite,
    OpenInvite,
)
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.search import SearchQuery

router = APIRouter(
    prefix="/staff", tags=["accounts"], dependencies=[Depends(require_role(Role.STAFF))]
)


@router.get("/accounts")
async def list_accounts(
    session: DatabaseSession, page: Pagination, role: Role | None = None, search: SearchQuery = ""
) -> Page[AccountSummary]:
    """Newest first, without the accounts that their owners have deleted."""
    return await administration.list_accounts(session, role, search, page)


@router.put("/accounts/{account_id}/status")
async def set_account_status(
    account_id: UUID, body: AccountStatus, session: DatabaseSession
) -> AccountSummary:
    """Disabling ends the account's sessions. 409 for the last active staff account."""
    apply = administration.disable_account if body.is_disabled else administration.enable_account
    return AccountSummary.model_validate(await apply(session, account_id))


@router.get("/invites")
async def list_invites(session: DatabaseSession, page: Pagination) -> Page[OpenInvite]:
    """The invites that can still be used, newest first."""
    return await invites.list_open_invites(session, page)


@router.post("/invites", status_code=201)
async def create_invite(body: InviteCreate, session: DatabaseSession) -> IssuedInvite:
    """Only this response holds the code."""
    return invites.issue_invite(session, body.valid_days, body.label)


@router.delete("/invites/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, session: DatabaseSession) -> None:
    """Idempotent. 409 if the invite has been used."""
    await invites.revoke_invite(session, invite_id)
