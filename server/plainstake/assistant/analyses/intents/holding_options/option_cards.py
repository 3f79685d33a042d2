"""One option as the app shows it: its title, its effect, and the arguments for and against it."""

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.holding_options import HoldingOption, Situation, classify_situation
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.inputs.trade_subject import TradeSubject
from plainstake.assistant.analyses.results import AnswerOption
from plainstake.assistant.analyses.wording.trades import (
    describe_accounts,
    describe_realized_gain,
    list_order_actions,
    sum_taxable_gain,
)

# The arguments for and against, by situation.
KEEP_ARGUMENTS = {
    Situation.BROAD_FUND: ("It’s already diversified across many companies.", "It still falls when the market does."),
    Situation.ABOVE_LIMIT: ("You keep all of any further rise.", "One holding still drives your results."),
    Situation.SMALL: ("At this size, a bad year would barely dent your total.", "A good year won’t add much either."),
    Situation.MODERATE: ("You keep all of any further rise.", "You also bear all of any fall."),
    Situation.SHORT: ("You gain if the price falls.", "A short position’s possible loss has no limit."),
    Situation.NOT_HELD: ("Your cash stays free for other uses.", "You miss out if it rises."),
}


def build_answer_option(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> AnswerOption:
    argument_for, argument_against = _get_arguments(subject, option)
    weight = answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)
    tax_note = _describe_tax(option)
    is_kept = option.action == "keep"
    return AnswerOption(
        action=option.action,
        symbol=subject.symbol,
        title=_describe_title(answer, subject, option),
        badge=f"Stays {weight}" if is_kept else f"To {weight}",
        summary=_describe_kept_position(answer, subject) if is_kept else _describe_effect(answer, subject, option),
        argument_for=argument_for,
        argument_against=argument_against,
        tax_note=tax_note,
        reasoning=" ".join(filter(None, [f"For: {argument_for}", f"Against: {argument_against}", tax_note])),
        quantity=option.quantity,
        currency=answer.currency,
        cash_change=option.cash_change,
        weight_after=option.weight_after,
        realized_gain=option.realized_gain,
        order_actions=list_order_actions(subject, option),
    )


def _describe_title(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> str:
    quantity = answer.format_shares(option.quantity, subject.multiplier)
    match classify_situation(subject.inputs), option.action:
        case Situation.NOT_HELD, "keep":
            return "Keep your cash"
        case Situation.NOT_HELD, _:
            return f"Buy {quantity}"
        case Situation.SHORT, "keep":
            return "Keep the short position"
        case Situation.SHORT, "exit":
            return "Close the short position"
        case Situation.SHORT, "add" if option.weight_after <= 0:
            return f"Buy back {quantity}"
        case _, "keep" if subject.reserved_quantity:
            return f"Keep the other {quantity}"
        case _, "keep":
            return f"Keep all {quantity}" if option.quantity > 2 else f"Keep your {quantity}"
        case _, "exit":
            return "Exit the position"
    return f"{option.action.capitalize()} {quantity}"


def _describe_kept_position(answer: AnswerBuilder, subject: TradeSubject) -> str:
    gain = subject.unrealized_gain
    if subject.position is None:
        return f"Your {answer.format_amount(subject.unreserved_cash)} in cash stays as it is."
    if not gain:
        return "Nothing is bought or sold, and the position keeps moving with the price."
    if gain < 0:
        return f"Your {answer.format_amount(gain, 'never')} loss stays on paper, and could shrink or grow."
    if any(account.is_taxable and account.quantity for account in subject.inputs.accounts):
        return f"Your {answer.format_amount(gain)} gain stays on paper, with no tax to pay now."
    return f"Your {answer.format_amount(gain)} gain stays on paper, and could grow or shrink."


def _describe_effect(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> str:
    amount = answer.format_amount(option.cash_change, "never")
    if option.cash_change < 0:
        remaining_cash = subject.unreserved_cash + option.cash_change
        effect = f"Costs {amount}, which leaves {answer.format_amount(remaining_cash)} in cash."
    elif realized_gain := describe_realized_gain(answer, option):
        effect = f"Frees {amount} and {realized_gain}."
    else:
        effect = f"Frees {amount}. Your broker didn’t report what you paid, so the gain is unknown."
    accounts = describe_accounts(answer, subject, option)
    return f"{effect} {capitalize_first(accounts)}." if accounts else effect


def _get_arguments(subject: TradeSubject, option: HoldingOption) -> tuple[str, str]:
    """Return the arguments for and against option."""
    if option.action == "keep":
        return _get_keep_arguments(subject)
    return _get_add_arguments(subject, option) if option.action == "add" else _get_sale_arguments(subject, option)


def _get_keep_arguments(subject: TradeSubject) -> tuple[str, str]:
    situation = classify_situation(subject.inputs)
    argument_for, argument_against = KEEP_ARGUMENTS[situation]
    if _is_at_loss(subject) and situation in (Situation.ABOVE_LIMIT, Situation.MODERATE):
        return "You keep all of any recovery.", argument_against
    return argument_for, argument_against


def _get_add_arguments(subject: TradeSubject, option: HoldingOption) -> tuple[str, str]:
    if subject.inputs.quantity < 0 and option.weight_after <= 0:
        return "It cuts a risk that has no limit.", "You gain less if the price falls later."
    if subject.inputs.is_broad_fund:
        return "It invests cash in a fund that’s already diversified.", "That cash would then fall with the market."
    if subject.position is None:
        argument_for = "You share in any rise."
    elif _is_at_loss(subject) and subject.inputs.quantity > 0:
        argument_for = "It lowers your average cost, and a recovery would earn you more."
    else:
        argument_for = "You gain more from any rise."
    if option.weight_after > POSITION_WEIGHT_LIMIT:
        return argument_for, "Even more of your money would depend on one holding."
    return argument_for, "You have more to lose if it falls, and less cash on hand."


def _get_sale_arguments(subject: TradeSubject, option: HoldingOption) -> tuple[str, str]:
    situation = classify_situation(subject.inputs)
    missed_move = "recovery" if _is_at_loss(subject) else "further rise"
    if situation is Situation.SHORT:
        return "It ends a risk that has no limit.", "You gain nothing if the price falls later."
    if option.action == "exit":
        return "A fall no longer hurts these shares, and you get the cash.", f"You give up any {missed_move}."
    if situation is Situation.BROAD_FUND:
        return (
            "It raises cash if you need some.",
            "The fund is already diversified, so a sale doesn’t spread your risk.",
        )
    argument_against = f"The shares you sell miss any {missed_move}."
    if situation is Situation.ABOVE_LIMIT and option.weight_after <= POSITION_WEIGHT_LIMIT:
        return "One holding no longer dominates, and you still own the rest.", argument_against
    return "You have less at risk and still own the rest.", argument_against


def _is_at_loss(subject: TradeSubject) -> bool:
    return (subject.unrealized_gain or 0) < 0


def _describe_tax(option: HoldingOption) -> str | None:
    if option.action == "add" or not any(leg.account.is_taxable for leg in option.legs):
        return None
    if option.realized_gain is None:
        return "Any gain in a taxable account may be taxed."
    taxable_gain = sum_taxable_gain(option)
    if taxable_gain < 0:
        return "A loss in a taxable account may offset tax on other gains."
    return "Tax on the gain depends on your income and how long you’ve held the shares." if taxable_gain else None
