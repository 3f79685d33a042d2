import asyncio

from channels.layers import DEFAULT_CHANNEL_LAYER, channel_layers

# Covers every step from opening the connection to the blocking read.
MAX_EVENT_LOOP_STEP_COUNT = 60
CANCELLATION_TIMEOUT_SECONDS = 5


async def test_receive_can_be_cancelled_at_every_step():
    for step_count in range(MAX_EVENT_LOOP_STEP_COUNT):
        layer = channel_layers.make_backend(DEFAULT_CHANNEL_LAYER)
        receive_task = asyncio.create_task(layer.receive(await layer.new_channel()))
        for _ in range(step_count):
            await asyncio.sleep(0)

        receive_task.cancel()
        await asyncio.wait([receive_task], timeout=CANCELLATION_TIMEOUT_SECONDS)

        assert receive_task.cancelled(), f"The cancellation after step_count={step_count} was lost."
        await layer.close_pools()
