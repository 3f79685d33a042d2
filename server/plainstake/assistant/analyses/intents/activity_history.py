"""Fees, trades, deposits and other account activity."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from plainstake.analytics.periods import Period
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import ListCardRow
from plainstake.assistant.analyses.formatting import capitalize_first, join_words
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.requests import RequestedPeriod
from plainstake.assistant.analyses.wording.activity_records import (
    add_activity_step,
    add_coverage_limit,
    add_empty_records_sentences,
    describe_activity_period,
    describe_ended_period,
    load_activities,
)
from plainstake.assistant.analyses.wording.fund_fees import (
    FUND_FEE_PATTERN,
    add_fund_fee_sentences,
    answer_fund_fees,
    load_fund_fees,
)
from plainstake.assistant.analyses.wording.periods import describe_period
from plainstake.portfolio.results.changes import PortfolioActivity


@dataclass(frozen=True)
class ActivityTopic:
    pattern: str
    types: tuple[str, ...]
    noun: str
    # A sentence with the placeholders "amount", "scope" and "count".
    total_template: str | None = None


# The first match applies. A question about both deposits and withdrawals falls through to "cash_flows".
TOPICS = {
    "fees": ActivityTopic(
        r"\bfees?\b|commission|charge", ("fee",), "fee", "You paid {amount} in fees{scope}, in {count}"
    ),
    "taxes": ActivityTopic(
        r"\btax(es|ed)?\b|withh[eo]ld", ("tax",), "tax payment", "You had {amount} of tax withheld{scope}, in {count}"
    ),
    "interest": ActivityTopic(
        r"interest\b", ("interest",), "interest payment", "Your interest came to {amount}{scope}, in {count}"
    ),
    "dividends": ActivityTopic(
        r"dividend", ("dividend",), "dividend", "You received {amount} in dividends{scope}, in {count}"
    ),
    "withdrawals": ActivityTopic(
        r"^(?!.*deposit).*(withdr[ae]w|t(ake|ook|aken) out|pull(ed)? out)",
        ("withdrawal",),
        "withdrawal",
        "You withdrew {amount}{scope}, in {count}",
    ),
    "deposits": ActivityTopic(
        r"^(?!.*withdr).*(deposit|contribut|put in\b|added|paid in\b|funded)",
        ("deposit",),
        "deposit",
        "You deposited {amount}{scope}, in {count}",
    ),
    "cash_flows": ActivityTopic(r"deposit|in and out", ("deposit", "withdrawal"), "cash transfer"),
    "transfers": ActivityTopic(r"transfer", ("transfer_in", "transfer_out", "deposit", "withdrawal"), "transfer"),
    "trades": ActivityTopic(r"\btrad(e|ing)|\borders?\b|(bought|buy).*(sold|sell)", ("buy", "sell"), "trade"),
    "sales": ActivityTopic(
        r"\bsell|\bsold|\bsales?\b|reali[sz]ed",
        ("sell",),
        "sale",
        "You received {amount} from sales{scope}, in {count}",
    ),
    "purchases": ActivityTopic(
        r"\bbuy|bought|purchase", ("buy",), "purchase", "You spent {amount} on purchases{scope}, in {count}"
    ),
}
ALL_ACTIVITY = ActivityTopic("", (), "transaction")
TYPE_LABELS = {
    "buy": "purchase",
    "sell": "sale",
    "dividend": "dividend",
    "interest": "interest payment",
    "fee": "fee",
    "tax": "tax payment",
    "deposit": "deposit",
    "withdrawal": "withdrawal",
    "transfer_in": "transfer in",
    "transfer_out": "transfer out",
    "corporate_action": "company event",
}
IRREGULAR_PLURALS = {"transfer in": "transfers in", "transfer out": "transfers out"}
EARLIEST_PATTERN = r"\bfirst\b|earliest|how long"
# "My last trade" asks for the latest one, but "last month" names a period.
LATEST_PATTERN = r"\bwhen\b|latest|most recent|\blast (?!\d|year|month|week|quarter)"
MAX_NAMED_TYPE_COUNT = 4


def answer_activity_history(answer: AnswerBuilder) -> None:
    if not answer.symbols and answer.question.has_mention(FUND_FEE_PATTERN):
        answer_fund_fees(answer)
        return
    topic_key = answer.question.find_detail({key: topic.pattern for key, topic in TOPICS.items()})
    topic = TOPICS[topic_key] if topic_key else ALL_ACTIVITY
    answer.title = f"Your {topic.noun}s"
    answer.follow_ups = ["How much have I deposited?", "What have I paid in fees?", "What were my last trades?"]
    period = answer.request.period or RequestedPeriod(Period.ALL)
    activities = load_activities(answer, period, topic.types)
    add_activity_step(answer, period, len(activities))
    subject_phrase = answer.account_phrase
    if answer.symbols:
        preposition = "of" if topic_key in ("purchases", "sales") else "for"
        subject_phrase = f" {preposition} {answer.join_names(answer.symbols)}{subject_phrase}"
    if answer.question.has_mention(r"reali[sz]ed"):
        answer.add_sentence("I don’t have the realized gain on past sales; your broker’s statement shows that.")
    if activities:
        answer.add_sentences(*_list_sentences(answer, topic, activities, subject_phrase, period))
        add_coverage_limit(answer, period)
    else:
        add_empty_records_sentences(answer, period, f"{topic.noun}s{subject_phrase}")
    if topic_key == "fees":
        add_fund_fee_sentences(answer, load_fund_fees(answer))
    answer.set_list_card(f"Latest {topic.noun}s", (_build_row(answer, activity) for activity in activities))


def _list_sentences(
    answer: AnswerBuilder,
    topic: ActivityTopic,
    activities: Sequence[PortfolioActivity],
    subject_phrase: str,
    period: RequestedPeriod,
) -> list[str]:
    total = _describe_total(answer, topic, activities, f"{subject_phrase} {describe_activity_period(answer, period)}")
    subject = f"{topic.noun}{subject_phrase}"
    if answer.question.has_mention(EARLIEST_PATTERN):
        period_phrase = "I can see" if period.code == Period.ALL else describe_period(period)
        return [f"The first {subject} {period_phrase} was {_describe_activity(answer, activities[-1], topic)}.", total]
    latest_activity = _describe_activity(answer, activities[0], topic)
    latest = f"Your latest {subject}{describe_ended_period(period)} was {latest_activity}."
    return [latest, total] if answer.question.has_mention(LATEST_PATTERN) else [total, latest]


def _describe_total(
    answer: AnswerBuilder, topic: ActivityTopic, activities: Sequence[PortfolioActivity], scope_phrase: str
) -> str:
    if topic.total_template:
        # Interest can be earned or charged. Every other template gives the direction in words.
        amount = answer.format_amount(_sum_amounts(activities), "negative" if topic is TOPICS["interest"] else "never")
        count = answer.format_count(len(activities), "trade" if activities[0].quantity else "payment")
        return f"{topic.total_template.format(amount=amount, scope=scope_phrase, count=count)}."
    groups = [[activity for activity in activities if activity.type == activity_type] for activity_type in TYPE_LABELS]
    parts = [_describe_group(answer, group) for group in groups if group]
    lead_in = ", including" if len(parts) > MAX_NAMED_TYPE_COUNT else ":"
    count = answer.format_count(len(activities), topic.noun)
    return f"You had {count}{scope_phrase}{lead_in} {join_words(parts[:MAX_NAMED_TYPE_COUNT])}."


def _describe_group(answer: AnswerBuilder, group: Sequence[PortfolioActivity]) -> str:
    label = TYPE_LABELS[group[0].type]
    amount = _sum_amounts(group)
    count = answer.format_count(len(group), label, IRREGULAR_PLURALS.get(label))
    return f"{count} ({answer.format_amount(amount, 'never')})" if amount else count


def _describe_activity(answer: AnswerBuilder, activity: PortfolioActivity, topic: ActivityTopic) -> str:
    """Return "on March 3: a purchase of 10 shares of Apple for $2,301"."""
    label = TYPE_LABELS[activity.type]
    amount = answer.format_price(activity.amount, answer.currency, "never") if activity.amount else None
    name = answer.get_name(activity.symbol) if activity.symbol else None
    if activity.quantity and name:
        shares = f"{answer.format_shares(activity.quantity)} of {name}"
        subject = f"{shares} for {amount}" if amount else shares
    else:
        amount = amount or "an unknown amount"
        subject = f"{amount} on {name}" if name else amount
    if label != topic.noun:
        article = "an" if label[0] in "aeiou" else "a"
        subject = f"{article} {label} of {subject}"
    return f"on {answer.format_date(activity.date)}: {subject}"


def _sum_amounts(activities: Sequence[PortfolioActivity]) -> Decimal:
    return sum_known(activity.amount for activity in activities)


def _build_row(answer: AnswerBuilder, activity: PortfolioActivity) -> ListCardRow:
    return ListCardRow(
        label=" · ".join(filter(None, [capitalize_first(TYPE_LABELS[activity.type]), activity.symbol])),
        value=answer.format_price(activity.amount, answer.currency, "always") if activity.amount else "",
        detail=f"{answer.format_date(activity.date)} · {activity.account_name}",
        symbol=activity.symbol,
    )
