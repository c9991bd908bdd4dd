"""Stands in for the gorush push gateway on PUSH_GATEWAY_PORT: `python -m dev.push_gateway`.

POST /api/push                    gorush's endpoint, called by the worker
POST /devices/TOKEN/deliveries    hands over what is waiting for a device, once; polled by the app
GET  /notifications               everything received, oldest first
"""

import os
from collections import defaultdict, deque
from typing import Literal

import uvicorn
from fastapi import FastAPI
from pydantic import BaseModel, Field, JsonValue
from starlette.middleware.cors import CORSMiddleware

from dev.settings import BIND_HOST

PUSH_GATEWAY_PORT = int(os.environ.get("PUSH_GATEWAY_PORT", "8004"))
MAX_BATCH_SIZE = 100
MAX_STORED_COUNT = 1000


class Notification(BaseModel):
    tokens: list[str] = Field(min_length=1)
    platform: Literal[1, 2] = Field(description="1 is iOS, 2 is Android.")
    topic: str | None = None
    title: str = ""
    message: str = ""
    data: dict[str, JsonValue] = {}


class PushRequest(BaseModel):
    notifications: list[Notification] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class PushResponse(BaseModel):
    counts: int
    logs: list[JsonValue] = []
    success: Literal["ok"] = "ok"


def create_gateway_app() -> FastAPI:
    received: deque[Notification] = deque(maxlen=MAX_STORED_COUNT)
    waiting_by_token: defaultdict[str, list[Notification]] = defaultdict(list)

    app = FastAPI(openapi_url=None)
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"])

    @app.post("/api/push")
    async def queue_notifications(request: PushRequest) -> PushResponse:
        for notification in request.notifications:
            received.append(notification)
            for token in notification.tokens:
                waiting_by_token[token].append(notification)

        return PushResponse(counts=sum(len(item.tokens) for item in request.notifications))

    @app.post("/devices/{token}/deliveries")
    async def deliver_notifications(token: str) -> list[Notification]:
        return waiting_by_token.pop(token, [])

    @app.get("/notifications")
    async def list_notifications() -> list[Notification]:
        return list(received)

    return app


if __name__ == "__main__":
    uvicorn.run(create_gateway_app(), host=BIND_HOST, port=PUSH_GATEWAY_PORT, log_level="warning")
