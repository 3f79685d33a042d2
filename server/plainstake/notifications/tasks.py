from celery import shared_task

from plainstake.notifications.delivery import deliver_due_notifications


@shared_task
def send_pending_notifications() -> None:
    deliver_due_notifications()
