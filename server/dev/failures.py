"""Switches that make the fake providers fail or answer slowly."""

import time

from django.db import models

from dev.models import EnabledFailure

SLOW_RESPONSE_SECONDS = 3.0


class Failure(models.TextChoices):
    BROKER_REFUSAL = "broker_refusal", "The broker refuses every token, until the next completed login"
    BROKER_OUTAGE = "broker_outage", "The broker is unreachable"
    BROKER_RATE_LIMIT = "broker_rate_limit", "The broker answers with a rate limit"
    BROKER_DELAY = "broker_delay", "The broker answers slowly"
    LATE_ACTIVITIES = "late_activities", "The broker has not posted the current day's activities"
    ORDER_REJECTION = "order_rejection", "Orders are rejected"
    ORDER_PARTIAL_FILL = "order_partial_fill", "Orders fill by half and stay open"
    ORDER_NO_FILL = "order_no_fill", "Orders stay open"
    ORDER_TIMEOUT = "order_timeout", "Placing an order times out after the broker accepted it"
    ORDER_LOST = "order_lost", "Placing an order times out before it reaches the broker"
    MARKET_DATA_OUTAGE = "market_data_outage", "The market data provider is unreachable"
    MARKET_DATA_RATE_LIMIT = "market_data_rate_limit", "The market data provider answers with a rate limit"
    MARKET_DATA_DELAY = "market_data_delay", "The market data provider answers slowly"
    ASSISTANT_DELAY = "assistant_delay", "Answers start slowly"
    ASSISTANT_TIMEOUT = "assistant_timeout", "Answers time out"
    ASSISTANT_ERROR = "assistant_error", "Answers fail"
    PUSH_FAILURE = "push_failure", "Push delivery fails"
    PUSH_RATE_LIMIT = "push_rate_limit", "The push service answers with a rate limit"
    PUSH_DELAY = "push_delay", "The push service answers slowly"
    EMAIL_FAILURE = "email_failure", "E-mail delivery fails"
    EMAIL_RATE_LIMIT = "email_rate_limit", "The SMTP server refuses recipients with a rate limit"
    EMAIL_DELAY = "email_delay", "The SMTP server answers slowly"


def get_enabled_failures() -> set[Failure]:
    return {Failure(name) for name in EnabledFailure.objects.values_list("name", flat=True)}


def is_failure_enabled(failure: Failure) -> bool:
    return failure in get_enabled_failures()


def begin_provider_call(delay_switch: Failure) -> set[Failure]:
    """Wait if delay_switch is on, and return the enabled failures."""
    failures = get_enabled_failures()
    if delay_switch in failures:
        time.sleep(SLOW_RESPONSE_SECONDS)
    return failures


def set_failure(failure: Failure, is_enabled: bool = True) -> None:
    if is_enabled:
        EnabledFailure.objects.get_or_create(name=failure)
    else:
        EnabledFailure.objects.filter(name=failure).delete()
