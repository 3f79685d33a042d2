"""Answers for a question that lacks a connection, holdings or a symbol."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.formatting import capitalize_first
from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import MAX_FOLLOW_UP_COUNT, AnswerAction

UNAVAILABLE_TASKS = {
    Intent.PERFORMANCE: "compare you with the S&P 500",
    Intent.CONCENTRATION: "check how spread out you are",
    Intent.RISK: "measure your risk",
    Intent.DAILY_MOVERS: "tell you what moved your money",
    Intent.WEEKLY_CHANGES: "sum up your week",
    Intent.HOLDING_OPTIONS: "work out options that fit you",
    Intent.ANALYST_VIEW: "show analyst targets for your holdings",
    Intent.EARNINGS: "list your companies’ earnings dates",
    Intent.DIVIDENDS: "add up your dividends",
    Intent.ACTIVITY_HISTORY: "see your trades, fees and deposits",
    Intent.TRADE_REQUEST: "prepare an order",
}
CASH_ONLY_CONSEQUENCES = {
    Intent.CONCENTRATION: "none of it depends on any company or sector",
    Intent.RISK: "a fall in the market wouldn’t change its value",
    Intent.DAILY_MOVERS: "it doesn’t move with the market",
}
DEFAULT_TASK = "see what you own"


def answer_without_connection(answer: AnswerBuilder) -> None:
    task = UNAVAILABLE_TASKS.get(answer.request.intent, DEFAULT_TASK)
    if answer.portfolio.connections:
        answer.add_sentence(f"Your broker hasn’t sent any accounts yet, so I can’t {task}.")
        answer.add_sentence("Pull down on Portfolio to refresh, then ask again.")
        return
    answer.add_sentence(f"I can {task} once you connect a broker.")
    answer.add_sentence(
        "You sign in on the broker’s own page, and the connection is read-only unless you choose otherwise."
    )
    answer.add_sentence("Until then I can research any company or fund, explain a term or set a price alert.")
    answer.add_step("Looked for your holdings", "No broker is connected.")
    answer.actions.append(AnswerAction(kind="connect_broker", label="Connect a broker"))
    if answer.symbols:
        answer.follow_ups = [f"Tell me about {answer.symbols[0]}", f"What do analysts think of {answer.symbols[0]}?"]


def answer_without_holdings(answer: AnswerBuilder) -> None:
    cash = f"only {answer.format_amount(answer.portfolio.cash)} in cash" if answer.portfolio.cash else "nothing"
    task = UNAVAILABLE_TASKS.get(answer.request.intent, "show a position")
    consequence = CASH_ONLY_CONSEQUENCES.get(answer.request.intent, f"I can’t {task} yet")
    answer.add_sentence(f"{capitalize_first(answer.scope)} holds {cash}, so {consequence}.")
    answer.add_sentence("Once you own a stock or a fund, it will show up here.")


def answer_without_symbol(answer: AnswerBuilder) -> None:
    if answer.request.holding_reference:
        answer.add_sentence(
            "I can’t rank your holdings that way, because I don’t have both their prices and what you paid."
        )
    else:
        answer.add_sentence("I couldn’t tell which company or fund you mean, or it’s one that I have no data for.")
    answer.add_sentence("Try its name or its ticker, the short code such as AAPL for Apple.")
    template = "Tell me about {}" if answer.request.intent is Intent.TICKER_RESEARCH else "How is my {} position doing?"
    answer.follow_ups = [
        template.format(position.symbol) for position in answer.portfolio.holdings[:MAX_FOLLOW_UP_COUNT]
    ]
