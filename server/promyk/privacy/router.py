from datetime import timedelta

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentUser
from promyk.database import DatabaseSession
from promyk.privacy import service
from promyk.privacy.export import export_user_data
from promyk.privacy.schemas import DataExport, PrivacyNotice
from promyk.rate_limits.limiter import Limiter, RateLimit

EXPORTS_PER_USER = RateLimit("export_per_user", 10, timedelta(hours=1))

router = APIRouter(tags=["privacy"])


@router.get("/privacy-notice")
async def get_privacy_notice(session: DatabaseSession) -> PrivacyNotice:
    """Needs no token, because it is read before registering. 404 until staff have written it."""
    return await service.fetch_privacy_notice(session)


@router.get("/me/export")
async def export_own_data(
    session: DatabaseSession, user: CurrentUser, limiter: Limiter
) -> DataExport:
    """The caller's own records. Files are listed by name and key."""
    await limiter.count_attempt(EXPORTS_PER_USER, user.id)

    return await export_user_data(session, user)


@router.delete("/me", status_code=204)
async def delete_own_account(session: DatabaseSession, user: CurrentUser) -> None:
    """End all sessions and record a deletion request. 409 for the last staff account."""
    await service.request_deletion(session, user.id)
