"""Never trades. It prices the trade, and offers "Prepare order" where the connection allows it."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import MAX_SENTENCE_COUNT, AnswerBuilder
from plainstake.assistant.analyses.inputs.trade_size import (
    build_requested_option,
    find_requested_quantity,
    find_requested_side,
)
from plainstake.assistant.analyses.inputs.trade_subject import TradeSubject, load_trade_subject
from plainstake.assistant.analyses.requests import TradeSide
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.assistant.analyses.wording.trades import (
    add_open_orders_step,
    add_sale_limits_step,
    add_trade_step,
    describe_accounts,
    describe_trade,
    describe_uncovered_trade,
    list_order_actions,
)
from plainstake.brokers.interface import ConnectionMode
from plainstake.brokers.selectors import LinkedAccount, list_accounts

# "Close my position" sells everything, but "at the close" names a time.
WHOLE_POSITION_PATTERN = (
    r"\ball\b|\bexit\b|\bdump|liquidate|get (me )?(out|rid)|entire|whole|offload"
    r"|(?<!the )(?<!market )(?<!at )(?<!before )\bclose\b"
)
# Limit, stop, short and option orders, and any order with a price, as in "buy at $150".
OTHER_ORDER_TYPE_PATTERN = r"\blimit\b|\bstop\b|\bgtc\b|\bshort\b|\bcalls?\b|\bputs\b|trailing|\b(at|below|above) \$?\d"
MAX_NEXT_STEP_SENTENCE_COUNT = 2
TITLE_VERBS = {"buy": "Buying", "sell": "Selling", None: "Trading"}
SWAP_PATTERN = r"swap|switch|replace|rotate|\bsell\b.*\bbuy\b|\bmove\b"


def answer_trade_request(answer: AnswerBuilder) -> None:
    if not answer.symbols:
        _answer_without_symbol(answer)
        return
    symbol = answer.symbols[0]
    is_swap = len(answer.symbols) > 1 and answer.question.has_mention(SWAP_PATTERN)
    side = "sell" if is_swap else find_requested_side(answer)
    name = answer.get_name(symbol)
    answer.title = f"{TITLE_VERBS[side]} {name}"
    other_verb = "Sell" if side == "sell" and not is_swap else "Buy"
    answer.follow_ups = [
        *(f"{other_verb} {other_symbol}" for other_symbol in answer.symbols[1:]),
        f"What are my options for {symbol}?",
        f"What do analysts think of {symbol}?",
        "How much cash do I have?",
    ]
    if answer.question.has_mention(OTHER_ORDER_TYPE_PATTERN):
        _answer_other_order_type(answer, symbol)
        return
    subject = load_trade_subject(answer, symbol)
    if subject is None:
        answer.add_sentence(f"I haven’t placed anything, and I can’t price that trade in {name} right now.")
        return
    add_open_orders_step(answer, subject)
    quantity = _find_quantity(answer, subject, side)
    if quantity is None or side is None:
        _answer_unsized_trade(answer, subject, side)
    else:
        _answer_sized_trade(answer, subject, side, quantity)
    if len(answer.symbols) > 1:
        answer.add_sentence(f"Each order is confirmed separately, so ask me about {answer.symbols[1]} next.")


def _find_quantity(answer: AnswerBuilder, subject: TradeSubject, side: TradeSide | None) -> Decimal | None:
    """Return None where the user has yet to choose a size. A sale without shares to sell has quantity 0."""
    quantity = find_requested_quantity(answer, subject.inputs)
    if quantity is not None or side != "sell":
        return quantity
    if subject.inputs.quantity <= 0:
        return Decimal(0)
    return subject.inputs.quantity if answer.question.has_mention(WHOLE_POSITION_PATTERN) else None


def _answer_sized_trade(answer: AnswerBuilder, subject: TradeSubject, side: TradeSide, quantity: Decimal) -> None:
    option = build_requested_option(subject.inputs, side, quantity)
    if option is None:
        answer.add_sentence(describe_uncovered_trade(answer, subject, side, quantity))
        answer.add_sentence("I haven’t placed anything.")
        accounts = [subject.accounts[account.account_id] for account in subject.inputs.accounts]
        if side == "buy" and not any(account.can_trade for account in accounts):
            _add_unavailable_trading_sentence(answer, accounts[0])
        return
    sentences = describe_trade(answer, subject, option)
    if accounts_phrase := describe_accounts(answer, subject, option):
        sentences.append(f"It {accounts_phrase}.")
    answer.add_sentences(*sentences[: MAX_SENTENCE_COUNT - MAX_NEXT_STEP_SENTENCE_COUNT])
    add_trade_step(answer, subject, option)
    add_sale_limits_step(answer, subject, [option])
    answer.actions += list_order_actions(subject, option)
    _add_next_step_sentences(answer, [subject.accounts[leg.account.account_id] for leg in option.legs])


def _answer_unsized_trade(answer: AnswerBuilder, subject: TradeSubject, side: TradeSide | None) -> None:
    price = answer.format_price(subject.price * subject.multiplier, subject.price_currency)
    if side == "sell":
        quantity = answer.format_shares(subject.inputs.quantity, subject.multiplier)
        answer.add_sentence(f"You have {quantity} of {subject.name} that you could sell, at about {price} each.")
    else:
        cash = answer.format_amount(subject.unreserved_cash)
        answer.add_sentence(
            f"{subject.name} costs about {price} a share, and you have {cash} in cash{answer.account_phrase}."
        )
    accounts = [
        subject.accounts[account.account_id]
        for account in subject.inputs.accounts
        if side != "sell" or account.quantity > 0
    ]
    trading_accounts = [account for account in accounts if account.can_trade]
    if trading_accounts and subject.multiplier == 1:
        account_id = trading_accounts[0].id if len(trading_accounts) == 1 else None
        answer.actions.append(
            AnswerAction(
                kind="prepare_order", label="Prepare order", symbol=subject.symbol, side=side, account_id=account_id
            )
        )
    _add_next_step_sentences(answer, trading_accounts or accounts)


def _answer_other_order_type(answer: AnswerBuilder, symbol: str) -> None:
    answer.add_sentence(
        "I can’t prepare that kind of order: Plainstake only buys and sells shares at the market price."
    )
    answer.add_sentence("I haven’t placed anything, and limit, stop, short and option orders need your broker’s app.")
    answer.add_sentence("If you’re waiting for a price, an alert will tell you when it gets there.")
    answer.add_step(
        "Read the order type", "It sets a price or a condition, or isn’t a plain purchase or sale of shares."
    )
    answer.actions.append(AnswerAction(kind="open_alert_form", label="Set a price alert", symbol=symbol))


def _answer_without_symbol(answer: AnswerBuilder) -> None:
    answer.title = "Placing an order"
    answer.add_sentence("I haven’t placed anything: every order is for one stock or fund, and only you can confirm it.")
    accounts = list_accounts(answer.context.user)
    if any(account.can_trade for account in accounts):
        answer.add_sentence("Tell me which one and how much, and I’ll prepare it for you to review.")
    else:
        _add_unavailable_trading_sentence(answer, accounts[0])
    answer.follow_ups = ["What do I own?", "How much cash do I have?"]
    if answer.portfolio.holdings:
        answer.follow_ups.insert(0, f"What are my options for {answer.portfolio.holdings[0].symbol}?")


def _add_next_step_sentences(answer: AnswerBuilder, accounts: Sequence[LinkedAccount]) -> None:
    if any(action.kind == "prepare_order" for action in answer.actions):
        answer.add_sentence(
            "I haven’t placed anything: tap Prepare order to review it, and it’s only sent once you confirm."
        )
    else:
        answer.add_sentence("I haven’t placed anything.")
    if blocked_account := next((account for account in accounts if not account.can_trade), None):
        _add_unavailable_trading_sentence(answer, blocked_account)
    answer.add_step("Checked your connection", *map(_describe_trading_ability, accounts))


def _describe_trading_ability(account: LinkedAccount) -> str:
    verb = "can" if account.can_trade else "can’t"
    return f"{account.name} {verb} trade through Plainstake."


def _add_unavailable_trading_sentence(answer: AnswerBuilder, account: LinkedAccount) -> None:
    if account.mode == ConnectionMode.TRADING:
        answer.add_sentence(f"{account.broker_name} needs you to sign in again before you can trade here.")
    elif account.supports_trading:
        answer.add_sentence(
            f"Your {account.broker_name} connection is read-only, so either turn on trading or place the order "
            "with them."
        )
        answer.actions.append(
            AnswerAction(kind="enable_trading", label="Turn on trading", connection_id=account.connection_id)
        )
    else:
        answer.add_sentence(f"{account.broker_name} doesn’t take orders from Plainstake, so you’d place it with them.")
