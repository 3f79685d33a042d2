import subprocess

import pytest
from kombu import Connection

from config.celery import app


@pytest.fixture
def redis_process(tmp_path_factory):
    directory = tmp_path_factory.mktemp("redis")
    command = ["redis-server", "--port", "0", "--unixsocket", "redis.sock", "--save", ""]
    with subprocess.Popen(command, cwd=directory, stdout=subprocess.DEVNULL) as process:
        process.url = f"redis+socket://{directory}/redis.sock"
        yield process
        process.kill()


def test_connection_with_a_prefetched_task_closes_after_redis_dies(redis_process, monkeypatch, tmp_path):
    """The calls with which a worker cleans up before it reconnects. An error in them ends the worker."""
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))
    connection = Connection(redis_process.url, transport_options=app.conf.broker_transport_options)
    connection.ensure_connection(max_retries=100, interval_start=0.05, interval_step=0)
    queue = connection.SimpleQueue("tasks")
    queue.put("task")
    queue.get(timeout=5)
    connection.SimpleQueue("control", channel=connection.channel()).consumer.consume()
    # Leaves a blocking read in progress on both channels, as in an idle worker.
    connection.transport.cycle.on_poll_start()
    redis_process.kill()
    redis_process.wait()

    connection.collect()
    connection.close()

    assert not connection.connected
