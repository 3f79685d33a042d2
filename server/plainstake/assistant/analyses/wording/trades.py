"""What one trade would do, in words, for holding_options and trade_request."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.analytics.concentration import POSITION_WEIGHT_LIMIT
from plainstake.analytics.holding_options import HoldingOption
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import describe_account, join_words
from plainstake.assistant.analyses.inputs.holdings import sum_known
from plainstake.assistant.analyses.inputs.trade_subject import TradeSubject
from plainstake.assistant.analyses.requests import TradeSide
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.arithmetic import describe_product, describe_sum

STEP_TITLES = {"trim": "Sized the sale", "add": "Sized the purchase", "exit": "Priced the exit"}


def list_order_actions(subject: TradeSubject, option: HoldingOption) -> list[AnswerAction]:
    """Return one action per leg whose account can trade. Option contracts cannot be ordered."""
    actions = []
    for leg in option.legs:
        account = subject.accounts[leg.account.account_id]
        if account.can_trade and subject.multiplier == 1:
            action = AnswerAction(
                kind="prepare_order",
                label=f"Prepare order in {account.name}" if len(option.legs) > 1 else "Prepare order",
                symbol=subject.symbol,
                side="buy" if leg.quantity_change > 0 else "sell",
                quantity=abs(leg.quantity_change),
                account_id=account.id,
            )
            actions.append(action)
    return actions


def describe_trade(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> list[str]:
    """Return the sentences that state what a trade, sized by the user, would do."""
    sentences = [_describe_trade_effect(answer, subject, option)]
    amount = answer.request.amount
    if amount and not answer.request.quantity and amount - abs(option.cash_change) >= 1:
        sentences.append(f"That’s as close to {answer.format_amount(amount)} as whole shares allow without going over.")
    if realized_gain := describe_realized_gain(answer, option):
        sentences.append(f"The sale {realized_gain}.")
    if subject.reserved_quantity:
        reserved_shares = answer.format_shares(subject.reserved_quantity)
        sentences.append(f"These figures leave out the {reserved_shares} you’re already selling.")
    return sentences


def describe_uncovered_trade(answer: AnswerBuilder, subject: TradeSubject, side: TradeSide, quantity: Decimal) -> str:
    """Return the sentence that says why the position or the cash cannot cover a trade."""
    inputs = subject.inputs
    value = quantity * inputs.unit_value
    largest_cash = max(account.available_cash for account in inputs.accounts)
    if side == "sell" and subject.reserved_quantity and (quantity > inputs.quantity or inputs.quantity == 0):
        reserved_shares = answer.format_shares(subject.reserved_quantity)
        remainder = answer.format_shares(inputs.quantity) if inputs.quantity else "none"
        return f"You’re already selling {reserved_shares} of {subject.name}, which leaves {remainder} to sell."
    if side == "sell" and inputs.quantity <= 0:
        return f"You have no {subject.name} shares to sell{answer.account_phrase}."
    if side == "sell" and quantity > inputs.quantity:
        return (
            f"That’s more {subject.name} than you have{answer.account_phrase}: you own "
            f"{answer.format_shares(inputs.quantity, subject.multiplier)}, worth "
            f"{answer.format_amount(subject.value)}."
        )
    if side == "buy" and value > largest_cash:
        location = "the most you have in one account is" if len(inputs.accounts) > 1 else "you have"
        orders_phrase = " after your open orders" if subject.reserved_cash else ""
        return (
            f"Your cash doesn’t cover {answer.format_amount(value)} of {subject.name}: {location} "
            f"{answer.format_amount(largest_cash)}{orders_phrase}."
        )
    return (
        f"{answer.format_amount(value)} is less than one share of {subject.name}, which costs "
        f"{answer.format_price(subject.price, subject.price_currency)}, and your broker only trades whole shares."
    )


def describe_realized_gain(answer: AnswerBuilder, option: HoldingOption) -> str | None:
    """Return "realizes about $9,157 of gain, which may be taxed"."""
    if option.realized_gain is None or option.action == "add":
        return None
    amount = answer.format_amount(option.realized_gain, "never")
    if option.realized_gain < 0:
        return f"locks in a loss of about {amount}"
    taxable_gain = sum_taxable_gain(option)
    if taxable_gain <= 0:
        return f"realizes about {amount} of gain"
    taxed_part = "which" if taxable_gain >= option.realized_gain else f"of which {answer.format_amount(taxable_gain)}"
    return f"realizes about {amount} of gain, {taxed_part} may be taxed"


def describe_accounts(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> str | None:
    """Return "uses your Roth IRA account" or "sells 40 in Roth IRA and 63 in Individual".

    Return None where there is no choice of account.
    """
    candidates = [account for account in subject.inputs.accounts if account.quantity or option.action == "add"]
    if len(candidates) < 2:
        return None
    names = [subject.accounts[leg.account.account_id].name for leg in option.legs]
    if len(names) == 1:
        return f"uses {describe_account(names[0])}"
    if option.action == "exit":
        return f"uses {join_words(names)}"
    quantities = [answer.format_quantity(leg.quantity_change) for leg in option.legs]
    sales = [f"{quantity} in {name}" for quantity, name in zip(quantities, names, strict=True)]
    return f"sells {join_words(sales)}"


def add_open_orders_step(answer: AnswerBuilder, subject: TradeSubject) -> None:
    lines = []
    for reservation in subject.reservations:
        name = subject.accounts[reservation.account_id].name
        if reservation.cash:
            lines.append(f"{answer.format_amount(reservation.cash)} of the cash in {name} is set aside for purchases.")
        if reservation.quantity:
            lines.append(f"You’re already selling {answer.format_shares(reservation.quantity)} in {name}.")
    if subject.reserved_quantity:
        lines.append(f"That leaves {answer.format_shares(subject.inputs.quantity)} of {subject.name}.")
    answer.add_step("Counted your open orders", *lines)


def add_trade_step(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> None:
    product = describe_product(answer, option.quantity, subject.price, subject.price_currency, subject.multiplier)
    weight_after = answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)
    lines = [f"{product}, leaving {subject.name} at {weight_after}."]
    if option.cash_change > 0 and option.realized_gain is None:
        lines.append("The gain is unknown, because I don’t have what you paid for these shares.")
    elif option.cash_change > 0 and option.realized_gain is not None:
        terms = [(option.cash_change, "received"), (option.realized_gain - option.cash_change, "paid")]
        result_noun = "gain" if option.realized_gain >= 0 else "loss"
        lines.append(f"{describe_sum(answer, terms)}, your {result_noun}.")
    answer.add_step(STEP_TITLES[option.action], *lines)


def add_sale_limits_step(answer: AnswerBuilder, subject: TradeSubject, options: Sequence[HoldingOption]) -> None:
    sales = [option for option in options if option.cash_change > 0 and option.realized_gain is not None]
    if not sales:
        return
    lines = ["They use your average cost. Your broker’s figure can differ, depending on which shares it sells."]
    tax_treatments = {account.is_taxable for account in subject.inputs.accounts if account.quantity}
    if len(tax_treatments) > 1 and any(sale.action == "trim" for sale in sales):
        lines.append(
            "I took shares from the account where a sale isn’t taxed first, though that cash then stays in it."
        )
    answer.add_step("Treated the gains as estimates", *lines)


def sum_taxable_gain(option: HoldingOption) -> Decimal:
    return sum_known(leg.realized_gain for leg in option.legs if leg.account.is_taxable)


def _describe_trade_effect(answer: AnswerBuilder, subject: TradeSubject, option: HoldingOption) -> str:
    quantity = answer.format_shares(option.quantity, subject.multiplier)
    if option.action == "exit" and option.quantity != 1:
        quantity = f"the other {quantity}" if subject.reserved_quantity else f"all {quantity}"
    action, verb = ("Buying", "cost") if option.cash_change < 0 else ("Selling", "free")
    weight_after = answer.format_weight(option.weight_after, POSITION_WEIGHT_LIMIT)
    if subject.position:
        weight_change = f"take it from {answer.format_percent(subject.inputs.weight)} to {weight_after}"
    else:
        weight_change = f"make it {weight_after}"
    amount = answer.format_amount(option.cash_change, "never")
    return f"{action} {quantity} of {subject.name} would {verb} about {amount} and {weight_change} of {answer.scope}."
