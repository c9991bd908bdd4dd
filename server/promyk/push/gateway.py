"""The client of a self-hosted gorush gateway."""

from collections.abc import Sequence

import httpx
from pydantic import BaseModel

from promyk.push.models import PendingPush, PushPlatform
from promyk.settings import Settings

APPLICATION_ID = "pl.promyk.app"
GATEWAY_TIMEOUT_SECONDS = 10
MAX_BATCH_SIZE = 100

PLATFORM_FIELDS: dict[PushPlatform, dict[str, object]] = {
    PushPlatform.IOS: {"platform": 1, "topic": APPLICATION_ID, "sound": "default"},
    PushPlatform.ANDROID: {"platform": 2, "priority": "high"},
}
# How APNs and FCM report a token that will never work again.
REVOKED_TOKEN_ERRORS = ("BadDeviceToken", "Unregistered", "Requested entity was not found")


class GatewayLog(BaseModel):
    token: str = ""
    error: str = ""


class GatewayResponse(BaseModel):
    # Filled only when the gateway runs in its sync mode.
    logs: list[GatewayLog] | None = None


def build_notification(push: PendingPush) -> dict[str, object]:
    return {
        "tokens": [push.device.token],
        **PLATFORM_FIELDS[push.device.platform],
        "title": push.title,
        "message": push.message,
        "data": push.data,
    }


async def post_notifications(settings: Settings, pushes: Sequence[PendingPush]) -> list[str]:
    """Send at most MAX_BATCH_SIZE notifications, and return the tokens reported as revoked."""
    token = settings.push_gateway_token
    async with httpx.AsyncClient(
        base_url=str(settings.push_gateway_url),
        headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
        timeout=GATEWAY_TIMEOUT_SECONDS,
    ) as client:
        response = await client.post(
            "/api/push", json={"notifications": [build_notification(push) for push in pushes]}
        )

    logs = GatewayResponse.model_validate_json(response.raise_for_status().content).logs or []
    return [log.token for log in logs if any(error in log.error for error in REVOKED_TOKEN_ERRORS)]
