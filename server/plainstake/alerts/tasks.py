from celery import shared_task

from plainstake.alerts.price_check import fire_price_alerts


@shared_task
def check_price_alerts() -> None:
    fire_price_alerts()
