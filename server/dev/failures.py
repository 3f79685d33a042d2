"""Switches that make the fake providers fail."""

from django.db import models

from dev.models import EnabledFailure


class Failure(models.TextChoices):
    BROKER_REFUSAL = "broker_refusal", "The broker refuses every token, until the next completed login"
    BROKER_OUTAGE = "broker_outage", "The broker is unreachable"
    BROKER_RATE_LIMIT = "broker_rate_limit", "The broker answers with a rate limit"
    LATE_ACTIVITIES = "late_activities", "The broker has not posted the current day's activities"
    ORDER_REJECTION = "order_rejection", "Orders are rejected"
    ORDER_PARTIAL_FILL = "order_partial_fill", "Orders fill by half and stay open"
    ORDER_NO_FILL = "order_no_fill", "Orders stay open"
    ORDER_TIMEOUT = "order_timeout", "Placing an order times out after the broker accepted it"
    ORDER_LOST = "order_lost", "Placing an order times out before it reaches the broker"
    MARKET_DATA_OUTAGE = "market_data_outage", "The market data provider is unreachable"
    ASSISTANT_TIMEOUT = "assistant_timeout", "Answers time out"
    ASSISTANT_ERROR = "assistant_error", "Answers fail"
    PUSH_FAILURE = "push_failure", "Push delivery fails"
    EMAIL_FAILURE = "email_failure", "E-mail delivery fails"


def get_enabled_failures() -> set[Failure]:
    return {Failure(name) for name in EnabledFailure.objects.values_list("name", flat=True)}


def is_failure_enabled(failure: Failure) -> bool:
    return failure in get_enabled_failures()


def set_failure(failure: Failure, is_enabled: bool = True) -> None:
    if is_enabled:
        EnabledFailure.objects.get_or_create(name=failure)
    else:
        EnabledFailure.objects.filter(name=failure).delete()
