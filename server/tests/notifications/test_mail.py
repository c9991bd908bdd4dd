import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.mail_sink import Inbox
from promyk.notifications.mail import MailContent, queue_mail_to_profile
from promyk.notifications.models import PendingMail
from promyk.notifications.tasks import send_pending_mail
from promyk.settings import Settings
from tests.helpers import advance_clock, count_rows


@pytest.fixture
def queue_test_mail(session_factory, customer):
    async def _queue_test_mail(subject="Subject", paragraph="Text"):
        async with session_factory.begin() as session:
            queue_mail_to_profile(session, customer, MailContent(subject, [paragraph]))

    return _queue_test_mail


@pytest.fixture
def deliver_with_reply(deliver_mail, monkeypatch):
    """Run the mail task while the sink answers RCPT TO with the given reply."""

    async def _deliver_with_reply(reply):
        with monkeypatch.context() as patch:
            patch.setattr(Inbox, "handle_RCPT", AsyncMock(return_value=reply), raising=False)
            await deliver_mail()

    return _deliver_with_reply


async def test_a_sent_mail_leaves_no_row(queue_test_mail, deliver_mail, session_factory):
    await queue_test_mail()

    assert len(await deliver_mail()) == 1
    assert await count_rows(session_factory, PendingMail) == 0


async def test_a_rolled_back_transaction_sends_nothing(session_factory, customer, deliver_mail):
    async with session_factory() as session:
        queue_mail_to_profile(session, customer, MailContent("Subject", []))
        await session.flush()
        await session.rollback()

    assert await deliver_mail() == []


async def test_concurrent_runs_send_each_mail_once(queue_test_mail, deliver_mail):
    for subject in "ABC":
        await queue_test_mail(subject)

    await asyncio.gather(deliver_mail(), deliver_mail())

    assert sorted(message.subject for message in await deliver_mail()) == ["A", "B", "C"]


async def test_markup_stays_text_in_both_bodies(queue_test_mail, deliver_mail):
    await queue_test_mail(paragraph="<b>Łódź</b>")

    [message] = await deliver_mail()
    assert "&lt;b&gt;Łódź&lt;/b&gt;" in message.html
    assert "<b>Łódź</b>" in message.text


async def test_a_line_break_stays_inside_the_subject(queue_test_mail, deliver_mail):
    await queue_test_mail(subject="Hello\r\nBcc: other@example.com")

    [message] = await deliver_mail()
    assert (message.to, message.subject) == (["anna@example.com"], "Hello Bcc: other@example.com")


@pytest.mark.parametrize(("seconds", "expected_count"), [(0, 0), (30, 1)])
async def test_a_temporary_failure_is_retried_after_a_delay(
    queue_test_mail, deliver_with_reply, deliver_mail, seconds, expected_count
):
    await queue_test_mail()
    await deliver_with_reply("451 Try again later")

    with advance_clock(seconds=seconds):
        assert len(await deliver_mail()) == expected_count


async def test_a_mail_to_a_missing_mailbox_is_discarded(
    queue_test_mail, deliver_with_reply, session_factory
):
    await queue_test_mail()

    await deliver_with_reply("550 No such user")

    assert await count_rows(session_factory, PendingMail) == 0


async def test_an_expired_mail_is_discarded(queue_test_mail, deliver_mail, session_factory):
    await queue_test_mail()

    with advance_clock(days=7):
        assert await deliver_mail() == []
    assert await count_rows(session_factory, PendingMail) == 0


async def test_production_keeps_mail_from_a_server_without_tls(
    queue_test_mail, deliver_mail, settings, session_factory
):
    await queue_test_mail()

    await send_pending_mail(Settings(**dict(settings)))

    assert await count_rows(session_factory, PendingMail) == 1
