import asyncio

from channels.layers import get_channel_layer

from common.tests.threads import TIMEOUT_SECONDS

# More event loop iterations than a receive needs to reach its blocking read.
MAX_ITERATION_COUNT = 25


async def test_receive_ends_at_whichever_point_it_is_cancelled():
    layer = get_channel_layer()
    for iteration_count in range(MAX_ITERATION_COUNT):
        task = asyncio.create_task(layer.receive(await layer.new_channel()))
        for _ in range(iteration_count):
            await asyncio.sleep(0)

        task.cancel()
        await asyncio.wait([task], timeout=TIMEOUT_SECONDS)

        assert task.cancelled()
