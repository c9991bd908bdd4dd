"""Delivers pending mail at least once. Concurrent runs skip each other's rows."""

from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime

import structlog
from aiosmtplib import SMTPRecipientsRefused
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.clock import get_now
from promyk.database import open_session_factory
from promyk.notifications.models import PendingMail
from promyk.settings import Settings

RETRY_DELAY_STEP = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=30)
# RFC 5321, section 4.2.2.
NO_MAILBOX_CODES = {550, 551, 553}

logger = structlog.get_logger()


def build_message(settings: Settings, mail: PendingMail) -> EmailMessage:
    sender_domain = settings.mail_sender.email.rpartition("@")[2]

    message = EmailMessage()
    message["From"] = str(settings.mail_sender)
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # Stable across attempts, so that mailboxes can drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    return message


async def lock_next_mail(session: AsyncSession, due_at: datetime) -> PendingMail | None:
    return await session.scalar(
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= due_at)
        .order_by(PendingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def record_failure(session: AsyncSession, mail: PendingMail, error: Exception) -> None:
    # The error's message is not logged, since SMTP replies quote the recipient.
    logger.warning("mail_failed", mail_id=str(mail.id), error_type=type(error).__name__)

    if isinstance(error, SMTPRecipientsRefused) and error.recipients[0].code in NO_MAILBOX_CODES:
        await session.delete(mail)
        return

    mail.attempt_count += 1
    mail.next_attempt_at = get_now() + min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)


async def attempt_delivery(session: AsyncSession, settings: Settings, mail: PendingMail) -> None:
    if mail.expires_at <= get_now():
        logger.error("mail_expired", mail_id=str(mail.id), attempt_count=mail.attempt_count)
        await session.delete(mail)
        return

    try:
        async with settings.create_smtp_client() as smtp_client:
            await smtp_client.send_message(
                build_message(settings, mail), recipients=[mail.recipient]
            )
    except Exception as error:
        # Whatever the cause, one undeliverable mail must not block the ones behind it.
        await record_failure(session, mail, error)
    else:
        logger.info("mail_sent", mail_id=str(mail.id))
        await session.delete(mail)


async def send_pending_mail(settings: Settings) -> None:
    started_at = get_now()
    async with open_session_factory(settings) as session_factory, session_factory() as session:
        while mail := await lock_next_mail(session, started_at):
            await attempt_delivery(session, settings, mail)
            await session.commit()
