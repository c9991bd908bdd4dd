"""Limits the rate at which one process reads uploads, so that parsing them cannot starve reads."""

import asyncio
import time

from starlette.types import Message, Receive

# 400 Mbit/s for all uploads together. Parsing at this rate takes about a fifth of the event loop.
UPLOAD_BYTES_PER_SECOND = 50_000_000


class UploadThrottle:
    def __init__(self, bytes_per_second: int = UPLOAD_BYTES_PER_SECOND) -> None:
        self._bytes_per_second = bytes_per_second
        self._available_at_seconds = 0.0

    def reserve_bytes(self, byte_count: int, now_seconds: float) -> float:
        """Return the delay in seconds until the earlier reservations end."""
        start_seconds = max(now_seconds, self._available_at_seconds)
        self._available_at_seconds = start_seconds + byte_count / self._bytes_per_second
        return start_seconds - now_seconds

    def wrap_receive(self, receive: Receive) -> Receive:
        async def receive_throttled() -> Message:
            message = await receive()
            await asyncio.sleep(self.reserve_bytes(len(message.get("body", b"")), time.monotonic()))
            return message

        return receive_throttled
