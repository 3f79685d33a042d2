"""Runs a scheduled job in the calling thread, together with every task that it queues."""

from threading import Lock

from django.utils import timezone
from django.utils.module_loading import import_string

from config.celery import TASK_SCHEDULES, app
from dev.fakes.push_sender import flush_notifications
from plainstake.brokers.models import BrokerConnection

TASK_NAMES_BY_JOB_NAME = {task_name.rpartition(".")[2]: task_name for task_name in TASK_SCHEDULES}

# task_always_eager is process-wide, so jobs run one at a time.
job_lock = Lock()


def run_job(job_name: str) -> None:
    if job_name == "sync_connections":
        BrokerConnection.objects.update(next_sync_at=timezone.now())
    with job_lock:
        was_eager = app.conf.task_always_eager
        app.conf.task_always_eager = True
        try:
            import_string(TASK_NAMES_BY_JOB_NAME[job_name])()
        finally:
            app.conf.task_always_eager = was_eager
    flush_notifications()
