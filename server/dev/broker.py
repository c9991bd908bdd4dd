from redis import Redis

from promyk.settings import Settings
from promyk.task_queue import BROKER_TIMEOUT_SECONDS


def delete_broker_keys(settings: Settings) -> None:
    """Delete the Redis keys under `settings.redis_key_prefix`. Queued messages are expendable."""
    with Redis.from_url(str(settings.redis_url), socket_timeout=BROKER_TIMEOUT_SECONDS) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)
