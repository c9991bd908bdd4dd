from dataclasses import dataclass, field

from starlette.requests import Request
from starlette.responses import JSONResponse

from promyk.push.tasks import send_pending_pushes
from promyk.settings import Settings


@dataclass
class GatewayStub:
    """Records what the sender posts, and answers with `status_code` and `logs`."""

    settings: Settings
    status_code: int = 200
    logs: list = field(default_factory=list)
    batches: list = field(default_factory=list)
    authorization: str | None = None

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        if self.status_code == 200 and request.url.path == "/api/push":
            self.batches.append((await request.json())["notifications"])
            self.authorization = request.headers.get("Authorization")
        await JSONResponse({"logs": self.logs}, self.status_code)(scope, receive, send)

    async def deliver_pushes(self):
        """Run the push task. Returns all notifications so far."""
        await send_pending_pushes(self.settings)
        return [notification for batch in self.batches for notification in batch]


async def register_token(client, token="device-a", platform="ios"):
    response = await client.put("/me/push-token", json={"token": token, "platform": platform})
    response.raise_for_status()
