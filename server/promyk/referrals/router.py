from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentCustomer, CurrentStaff
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.rate_limits.limiter import Limiter, RateLimit
from promyk.referrals import queries, service
from promyk.referrals.models import ReferralStatus
from promyk.referrals.schemas import Referral, ReferralCreate, ReferralStatusChange, StaffReferral

REFERRALS_PER_USER = RateLimit("referral_per_user", 20, timedelta(days=1))

router = APIRouter(tags=["referrals"])


@router.post("/referrals", status_code=201)
async def create_referral(
    body: ReferralCreate, session: DatabaseSession, user: CurrentCustomer, limiter: Limiter
) -> Referral:
    await limiter.count_attempt(REFERRALS_PER_USER, user.id)
    return Referral.model_validate(await service.create_referral(session, user, body))


@router.get("/referrals")
async def list_referrals(
    session: DatabaseSession, user: CurrentCustomer, page: Pagination
) -> Page[Referral]:
    """The caller's own referrals, newest first."""
    return await queries.list_own_referrals(session, user, page)


@router.get("/staff/referrals")
async def list_staff_referrals(
    session: DatabaseSession,
    _user: CurrentStaff,
    page: Pagination,
    status: ReferralStatus = ReferralStatus.SUBMITTED,
) -> Page[StaffReferral]:
    """Submitted and contacted referrals are listed oldest first, the others newest first."""
    return await queries.list_referrals_by_status(session, status, page)


@router.put("/staff/referrals/{referral_id}/status")
async def set_referral_status(
    referral_id: UUID, body: ReferralStatusChange, session: DatabaseSession, _user: CurrentStaff
) -> StaffReferral:
    """`contracted` credits the referrer and is final. Repeating a status changes nothing."""
    await service.set_referral_status(session, referral_id, body.status)
    return await queries.fetch_staff_referral(session, referral_id)
