import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer

CANCEL_RETRY_SECONDS = 0.1


# channels_redis has no type information.
class CancellableChannelLayer(RedisChannelLayer):  # type: ignore[misc]
    """Repeats the cancellation of a receive until it takes effect.

    redis-py sends each command under `asyncio.wait_for`, which before Python 3.12 can swallow a
    cancellation. The consumer of a closed socket would then never end, and block a shutdown.
    """

    async def receive(self, channel: str) -> Any:
        task = asyncio.create_task(super().receive(channel))
        try:
            return await asyncio.shield(task)
        finally:
            while task.cancel():
                await asyncio.wait([task], timeout=CANCEL_RETRY_SECONDS)
