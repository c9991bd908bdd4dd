"""Accepts mail on SMTP_PORT and shows it on INBOX_PORT: `python -m dev.mail_sink`.

GET /                     the inbox, for people
GET /messages?to=ADDRESS  JSON, newest first: [{id, to, subject, text, html, links, received_at}]
"""

import asyncio
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from uuid import UUID, uuid4

import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI, HTTPException
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from dev.settings import BIND_HOST, INBOX_PORT, SMTP_HOST, SMTP_PORT
from promyk.clock import get_now

MAX_MESSAGE_COUNT = 1000

templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)


@dataclass(frozen=True)
class ReceivedMessage:
    id: UUID
    to: list[str]
    subject: str
    text: str
    html: str
    links: list[str]
    received_at: datetime


def get_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return body.get_content() if body else ""


class Inbox:
    def __init__(self) -> None:
        self.messages: deque[ReceivedMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = get_body(message, "plain")
        self.messages.appendleft(
            ReceivedMessage(
                id=uuid4(),
                to=envelope.rcpt_tos,
                subject=str(message["Subject"]),
                text=text,
                html=get_body(message, "html"),
                links=re.findall(r"https?://\S+", text),
                received_at=get_now(),
            )
        )
        return "250 OK"


@asynccontextmanager
async def open_smtp_server(inbox: Inbox, port: int) -> AsyncIterator[asyncio.Server]:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True), SMTP_HOST, port
    )
    async with server:
        yield server


def create_inbox_app(inbox: Inbox) -> FastAPI:
    @asynccontextmanager
    async def receive_mail(_app: FastAPI) -> AsyncIterator[None]:
        async with open_smtp_server(inbox, SMTP_PORT):
            yield

    app = FastAPI(lifespan=receive_mail, openapi_url=None)

    @app.get("/")
    async def get_inbox_page() -> HTMLResponse:
        return HTMLResponse(templates.get_template("inbox.html").render(messages=inbox.messages))

    @app.get("/messages")
    async def list_messages(to: str | None = None) -> list[ReceivedMessage]:
        return [message for message in inbox.messages if to is None or to.lower() in message.to]

    @app.get("/messages/{message_id}")
    async def get_message_page(message_id: UUID) -> HTMLResponse:
        for message in inbox.messages:
            if message.id == message_id:
                return HTMLResponse(message.html)
        raise HTTPException(404)

    return app


if __name__ == "__main__":
    uvicorn.run(create_inbox_app(Inbox()), host=BIND_HOST, port=INBOX_PORT, log_level="warning")
