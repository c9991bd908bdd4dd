"""Push about points and redemptions. A lock screen is public, so it names no friend."""

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Language, Profile
from promyk.push.service import PushContent, queue_push
from promyk.rewards.models import RedemptionRow, RedemptionStatus

# Title and message.
_POINTS_TEXTS = {
    Language.PL: ("Masz {points} pkt więcej", "Twoje polecenie zakończyło się umową. Dziękujemy!"),
    Language.EN: ("You have earned {points} points", "Your friend signed a contract. Thank you!"),
}
_REDEMPTION_TEXTS = {
    RedemptionStatus.SHIPPED: {
        Language.PL: ("Nagroda jest w drodze", "Wysłaliśmy ją na podany adres."),
        Language.EN: ("Your reward is on its way", "We have sent it to the address you gave."),
    },
    RedemptionStatus.CANCELLED: {
        Language.PL: ("Anulowaliśmy zamówienie", "Punkty wróciły na Twoje konto."),
        Language.EN: ("We have cancelled your order", "The points are back in your account."),
    },
}


async def notify_points_awarded(session: AsyncSession, customer: Profile, points: int) -> None:
    title, message = _POINTS_TEXTS[customer.language]
    content = PushContent(title.format(points=points), message, {"event": "points.awarded"})
    await queue_push(session, customer, content)


async def notify_redemption_settled(
    session: AsyncSession, customer: Profile, redemption: RedemptionRow
) -> None:
    title, message = _REDEMPTION_TEXTS[redemption.status][customer.language]
    data = {"event": "redemption.status", "redemption_id": str(redemption.id)}
    await queue_push(session, customer, PushContent(title, message, data))
