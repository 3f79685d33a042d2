"""Words one option: its title, its effect, and the case for and against it."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.holding_options import HoldingOption, Situation, classify_situation
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import join_words
from plainstake.assistant.analyses.inputs.trade_subject import OptionSubject
from plainstake.assistant.analyses.requests import TradeSide
from plainstake.assistant.analyses.results import AnswerAction, AnswerOption
from plainstake.assistant.analyses.wording.holdings import describe_quantity

# The case for and the case against, by situation.
KEEP_ARGUMENTS = {
    Situation.BROAD_FUND: ("It’s already diversified across many companies.", "It still falls when the market does."),
    Situation.ABOVE_LIMIT: ("You keep all of any further rise.", "One holding still drives your results."),
    Situation.SMALL: ("At this size, a bad year would barely dent your total.", "A good year won’t add much either."),
    Situation.MODERATE: (
        "You keep all of any further rise.",
        "You also bear all of any fall.",
    ),
    Situation.SHORT: ("You gain if the price falls.", "A short position’s possible loss has no limit."),
    Situation.NOT_HELD: ("Your cash stays free for other uses.", "You miss out if it rises."),
}


def build_answer_option(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> AnswerOption:
    case_for, case_against = _list_arguments(subject, option)
    weight = answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)
    if option.action == "keep":
        summary, tax_note = _describe_kept_position(answer, subject), None
    else:
        summary, tax_note = _describe_effect(answer, subject, option), _describe_tax(option)
    return AnswerOption(
        action=option.action,
        symbol=subject.symbol,
        title=_get_title(answer, subject, option),
        badge=f"{'Stays' if option.action == 'keep' else 'To'} {weight}",
        summary=summary,
        argument_for=case_for,
        argument_against=case_against,
        tax_note=tax_note,
        reasoning=" ".join(filter(None, [f"For: {case_for}", f"Against: {case_against}", tax_note])),
        quantity=option.quantity,
        currency=answer.currency,
        cash_change=option.cash_change,
        weight_after=option.weight_after,
        realized_gain=option.realized_gain,
        order_actions=list_order_actions(subject, option),
    )


def list_order_actions(subject: OptionSubject, option: HoldingOption) -> list[AnswerAction]:
    return [
        AnswerAction(
            kind="prepare_order",
            label="Prepare order" + (f" in {account.name}" if len(option.legs) > 1 else ""),
            symbol=subject.symbol,
            side="buy" if leg.quantity_change > 0 else "sell",
            quantity=abs(leg.quantity_change),
            account_id=account.id,
        )
        for leg in option.legs
        if (account := subject.accounts[leg.account.account_id]).can_trade and subject.multiplier == 1
    ]


def describe_trade(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> str:
    """Return the sentence that states what a trade, named by the user, would do."""
    is_purchase = option.cash_change < 0
    quantity = describe_quantity(answer, option.quantity, subject.multiplier)
    if option.action == "exit" and option.quantity != 1:
        quantity = f"all {quantity}"
    weight_after = answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)
    weight_change = (
        f"take it from {answer.format_percent(subject.inputs.weight)} to {weight_after}"
        if subject.position
        else f"make it {weight_after}"
    )
    return (
        f"{'Buying' if is_purchase else 'Selling'} {quantity} of {subject.name} would "
        f"{'cost' if is_purchase else 'free'} about {answer.format_amount(option.cash_change, 'never')} and "
        f"{weight_change} of {answer.scope}."
    )


def describe_uncovered_trade(answer: AnswerBuilder, subject: OptionSubject, side: TradeSide, quantity: Decimal) -> str:
    """Return the sentence that says why the position or the cash cannot cover a trade."""
    inputs = subject.inputs
    value = quantity * inputs.unit_value
    largest_cash = max(account.available_cash for account in inputs.accounts)
    if side == "sell" and inputs.quantity <= 0:
        return f"You have no {subject.name} shares to sell{answer.account_phrase}."
    if side == "sell" and quantity > inputs.quantity:
        return (
            f"That’s more {subject.name} than you have{answer.account_phrase}: you own "
            f"{describe_quantity(answer, inputs.quantity, subject.multiplier)}, worth "
            f"{answer.format_amount(inputs.quantity * inputs.unit_value)}."
        )
    if side == "buy" and value > largest_cash:
        location = "the most you have in one account is" if len(inputs.accounts) > 1 else "you have"
        return (
            f"Your cash doesn’t cover {answer.format_amount(value)} of {subject.name}: {location} "
            f"{answer.format_amount(largest_cash)}{' after your open orders' if subject.reserved_cash else ''}."
        )
    return (
        f"{answer.format_amount(value)} is less than one share of {subject.name}, which costs "
        f"{answer.format_price(inputs.unit_value, answer.currency)}, and your broker only trades whole shares."
    )


def describe_sale_result(answer: AnswerBuilder, option: HoldingOption) -> str | None:
    realized_gain = _describe_realized_gain(answer, option)
    return f"The sale {realized_gain}." if realized_gain else None


def _describe_realized_gain(answer: AnswerBuilder, option: HoldingOption) -> str | None:
    """Return "realizes about $9,157 of gain, which may be taxed"."""
    if option.realized_gain is None or option.action == "add":
        return None
    amount = answer.format_amount(option.realized_gain, "never")
    if option.realized_gain < 0:
        return f"locks in a loss of about {amount}"
    taxable_gain = _sum_taxable_gain(option)
    if taxable_gain <= 0:
        return f"realizes about {amount} of gain"
    taxed_part = "which" if taxable_gain >= option.realized_gain else f"of which {answer.format_amount(taxable_gain)}"
    return f"realizes about {amount} of gain, {taxed_part} may be taxed"


def describe_accounts(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> str | None:
    """Name the accounts that an option uses, where there is a choice."""
    candidates = [item for item in subject.inputs.accounts if item.quantity or option.action == "add"]
    if len(candidates) < 2:
        return None
    names = [subject.accounts[leg.account.account_id].name for leg in option.legs]
    if len(names) == 1:
        return f"Uses your {names[0]} account."
    parts = [
        f"{describe_quantity(answer, leg.quantity_change, subject.multiplier)} in {name}"
        for leg, name in zip(option.legs, names, strict=True)
    ]
    return f"Uses {join_words(parts)}."


def add_trade_step(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> None:
    value = abs(option.cash_change)
    detail = (
        f"{describe_quantity(answer, option.quantity, subject.multiplier)} × "
        f"{answer.format_price(subject.inputs.unit_value, answer.currency)} = {answer.format_amount(value)}, "
        f"leaving {subject.name} at {answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)}."
    )
    if option.realized_gain is None:
        detail += "\nThe gain is unknown, because I don’t have a usable cost for these shares."
    elif option.action != "add":
        detail += (
            f"\nAt your average cost those shares cost {answer.format_amount(value - option.realized_gain)}, a "
            f"{'gain' if option.realized_gain >= 0 else 'loss'} of "
            f"{answer.format_amount(option.realized_gain, 'never')}."
        )
    answer.add_step(
        {"trim": "Sized the trim", "add": "Sized the purchase"}.get(option.action, "Priced the exit"), detail
    )


def add_sale_limits_step(answer: AnswerBuilder, subject: OptionSubject, options: Sequence[HoldingOption]) -> None:
    if not any(option.cash_change > 0 and option.realized_gain is not None for option in options):
        return
    detail = "They use your average cost. Your broker’s figure can differ, depending on which shares it sells."
    if len({account.is_taxable for account in subject.inputs.accounts if account.quantity}) > 1:
        detail += "\nI took shares from the account where a sale isn’t taxed first, though that cash then stays in it."
    answer.add_step("Treated the gains as estimates", detail)


def describe_remainder(answer: AnswerBuilder, option: HoldingOption) -> str | None:
    """Explain the gap between the amount that the user named and the value of a whole number of shares."""
    amount = answer.request.amount
    if not amount or answer.request.quantity or amount - abs(option.cash_change) < 1:
        return None
    return f"That’s as close to {answer.format_amount(amount)} as whole shares allow without going over."


def _get_title(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> str:
    quantity = describe_quantity(answer, option.quantity, subject.multiplier)
    if subject.position is None:
        return "Keep your cash" if option.action == "keep" else f"Buy {quantity}"
    if subject.inputs.quantity < 0 and option.action != "add":
        return "Keep the short position" if option.action == "keep" else "Close the short position"
    if option.action == "keep":
        return f"Keep your {quantity}" if option.quantity <= 2 else f"Keep all {quantity}"
    return "Exit the position" if option.action == "exit" else f"{option.action.capitalize()} {quantity}"


def _describe_effect(answer: AnswerBuilder, subject: OptionSubject, option: HoldingOption) -> str:
    amount = answer.format_amount(option.cash_change, "never")
    if option.cash_change < 0:
        remaining_cash = answer.portfolio.cash - subject.reserved_cash + option.cash_change
        effect = f"Costs {amount}, which leaves {answer.format_amount(remaining_cash)} in cash."
    elif realized_gain := _describe_realized_gain(answer, option):
        effect = f"Frees {amount} and {realized_gain}."
    else:
        effect = f"Frees {amount}. Your broker didn’t report what you paid, so the gain is unknown."
    return " ".join(filter(None, [effect, describe_accounts(answer, subject, option)]))


def _list_arguments(subject: OptionSubject, option: HoldingOption) -> tuple[str, str]:
    situation = classify_situation(subject.inputs)
    is_at_loss = bool(subject.position and subject.position.gain and subject.position.gain < 0)
    if option.action == "keep":
        case_for, case_against = KEEP_ARGUMENTS[situation]
        if is_at_loss and situation in (Situation.ABOVE_LIMIT, Situation.MODERATE):
            return "You keep all of any recovery.", case_against
        return case_for, case_against
    if option.action == "add":
        return _list_add_arguments(subject, option, is_at_loss=is_at_loss)
    if situation is Situation.SHORT:
        return "It ends a risk that has no limit.", "You gain nothing if the price falls later."
    missed_move = "recovery" if is_at_loss else "further rise"
    if option.action == "exit":
        return (
            "A fall can no longer hurt these shares, and the cash is free for something else.",
            f"You give up any {missed_move}.",
        )
    if situation is Situation.BROAD_FUND:
        return (
            "It raises cash if you need some.",
            "The fund is already diversified, so selling spreads your money no better.",
        )
    if situation is Situation.ABOVE_LIMIT and option.weight_after <= POSITION_WEIGHT_LIMIT:
        return (
            "One holding no longer dominates, and you still own the rest.",
            f"The shares you sell miss any {missed_move}.",
        )
    return "You have less at risk and still own the rest.", f"The shares you sell miss any {missed_move}."


def _list_add_arguments(subject: OptionSubject, option: HoldingOption, *, is_at_loss: bool) -> tuple[str, str]:
    if subject.inputs.is_broad_fund:
        return (
            "It puts cash to work in a fund that’s already diversified.",
            "That cash would then fall with the market.",
        )
    case_for = (
        "It lowers your average cost, and a recovery would earn you more."
        if is_at_loss
        else "You gain more from any rise."
    )
    if subject.position is None:
        case_for = "You share in any rise."
    if option.weight_after > POSITION_WEIGHT_LIMIT:
        return case_for, "Even more of your money would depend on one holding."
    return case_for, "You have more to lose if it falls, and less cash on hand."


def _describe_kept_position(answer: AnswerBuilder, subject: OptionSubject) -> str:
    position = subject.position
    if position is None:
        return f"Your {answer.format_amount(answer.portfolio.cash)} in cash stays as it is."
    if not position.gain:
        return "Nothing is bought or sold, and the position keeps moving with the price."
    if position.gain < 0:
        return f"Your {answer.format_amount(position.gain, 'never')} loss stays on paper, and could shrink or grow."
    is_taxable = any(account.is_taxable and account.quantity for account in subject.inputs.accounts)
    tax_phrase = ", with no tax to pay now" if is_taxable else ""
    return f"Your {answer.format_amount(position.gain)} gain stays on paper{tax_phrase}. It could still grow or shrink."


def _describe_tax(option: HoldingOption) -> str | None:
    if option.action == "add" or not any(leg.account.is_taxable for leg in option.legs):
        return None
    if option.realized_gain is None:
        return "Any gain in a taxable account may be taxed."
    taxable_gain = _sum_taxable_gain(option)
    if taxable_gain < 0:
        return "A loss in a taxable account may offset tax on other gains."
    return "Tax on the gain depends on your income and how long you’ve held the shares." if taxable_gain else None


def _sum_taxable_gain(option: HoldingOption) -> Decimal:
    return sum((leg.realized_gain or Decimal(0) for leg in option.legs if leg.account.is_taxable), Decimal(0))
