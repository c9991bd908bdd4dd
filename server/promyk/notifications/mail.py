"""Queues mail in the caller's transaction, so that it is sent only if that commits."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Language, Profile
from promyk.clock import get_now
from promyk.notifications.models import PendingMail
from promyk.notifications.tasks import send_pending_mail
from promyk.task_queue import run_task_after_commit
from promyk.templating import render_template

DEFAULT_MAIL_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    """Plain text in the recipient's language. The HTML template escapes it."""

    subject: str
    paragraphs: list[str]
    action: MailAction | None = None
    footnote: str = ""


def queue_mail(
    session: AsyncSession,
    content: MailContent,
    *,
    recipient: str,
    language: Language,
    profile_id: UUID | None,
    lifetime: timedelta = DEFAULT_MAIL_LIFETIME,
) -> None:
    """The mail is discarded if it stays undelivered for `lifetime` or `profile_id` is deleted."""
    session.add(
        PendingMail(
            profile_id=profile_id,
            recipient=recipient,
            # A header cannot hold a line break.
            subject=" ".join(content.subject.split()),
            text_body=render_template("mail.txt", content=content),
            html_body=render_template("mail.html", content=content, language=language),
            expires_at=get_now() + lifetime,
        )
    )
    run_task_after_commit(session, send_pending_mail)


def queue_mail_to_profile(
    session: AsyncSession,
    profile: Profile,
    content: MailContent,
    *,
    lifetime: timedelta = DEFAULT_MAIL_LIFETIME,
) -> None:
    queue_mail(
        session,
        content,
        recipient=profile.email,
        language=profile.language,
        profile_id=profile.id,
        lifetime=lifetime,
    )
