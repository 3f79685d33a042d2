import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

EVERY_MINUTE = crontab()
TASK_SCHEDULES = {
    "plainstake.users.tasks.delete_expired_credentials": crontab(minute=15, hour=3),
    "plainstake.users.tasks.revoke_apple_tokens": crontab(minute=45),
    "plainstake.market_data.tasks.refresh_quotes": EVERY_MINUTE,
    "plainstake.market_data.tasks.refresh_market_data": crontab(minute=5),
    "plainstake.notifications.tasks.send_pending_notifications": EVERY_MINUTE,
    "plainstake.brokers.tasks.revoke_pending_tokens": crontab(minute="*/10"),
    "plainstake.sync.tasks.sync_connections": crontab(minute="*/10"),
    "plainstake.orders.tasks.reconcile_orders": timedelta(seconds=15),
    "plainstake.alerts.tasks.check_price_alerts": EVERY_MINUTE,
    "plainstake.baskets.tasks.run_recurring_plans": EVERY_MINUTE,
    "plainstake.baskets.tasks.settle_baskets": timedelta(seconds=15),
    "plainstake.assistant.tasks.send_recaps": EVERY_MINUTE,
    "plainstake.assistant.tasks.requeue_pending_answers": timedelta(seconds=10),
    "plainstake.assistant.tasks.fail_stalled_answers": timedelta(seconds=15),
}

app = Celery("plainstake")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    task_name.rpartition(".")[2]: {"task": task_name, "schedule": schedule}
    for task_name, schedule in TASK_SCHEDULES.items()
}
app.autodiscover_tasks()
