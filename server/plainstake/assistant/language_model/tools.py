"""The analyses as tools. The model chooses their subject; sizes and alert text come from the user's own words."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from openai.types.chat import ChatCompletionToolParam
from pydantic import BaseModel, Field, ValidationError

from plainstake.assistant.analyses.requests import AnalysisRequest, HoldingReference, Intent, RequestedPeriod
from plainstake.assistant.language_model.chat_client import ToolCall
from plainstake.assistant.understanding.accounts import AccountMatch, find_account
from plainstake.assistant.understanding.mentions import MAX_SYMBOL_COUNT, Mentions
from plainstake.assistant.understanding.periods import find_period
from plainstake.assistant.understanding.requests import build_request
from plainstake.assistant.understanding.vocabulary import UserVocabulary
from plainstake.market_data.symbol_finder import find_symbols

TOOL_DESCRIPTIONS = {
    Intent.PORTFOLIO_SUMMARY: "Total value, cash, accounts, the list of holdings and the overall unrealized gain.",
    Intent.PERFORMANCE: "Return over a period against the S&P 500, and the best and worst holdings.",
    Intent.CONCENTRATION: "Diversification: position and sector weights, and exposure through funds.",
    Intent.RISK: "Volatility, beta, drawdown and the estimated loss in a fall, of the portfolio or of symbols.",
    Intent.DAILY_MOVERS: "What moved today and why, with news.",
    Intent.WEEKLY_CHANGES: "What changed in the past week.",
    Intent.HOLDING_POSITION: "The user's shares, cost, value, weight and gain in a holding.",
    Intent.HOLDING_OPTIONS: "Options for a holding (keep, trim, add or exit), and what a trade would change.",
    Intent.ANALYST_VIEW: "Analysts' price targets and ratings.",
    Intent.TICKER_RESEARCH: "What a company or fund does, its price and past performance, or a comparison of two.",
    Intent.EARNINGS: "Earnings dates of symbols or of all holdings.",
    Intent.DIVIDENDS: "Dividend income and yields.",
    Intent.GOAL_PROGRESS: "Progress towards the user's goals.",
    Intent.BASKET_STATUS: "Value, return, drift and recurring plans of the user's baskets.",
    Intent.ACTIVITY_HISTORY: "Past trades, deposits, withdrawals and fees.",
    Intent.DEFINITION: "The meaning of the investing term in the user's question.",
    Intent.CREATE_ALERT: "Create the price alert or scheduled recap that the user's question describes.",
    Intent.TRADE_REQUEST: "Offer a button that prepares the order that the user asks for. It never trades.",
    Intent.UNSUPPORTED: "For predictions, stock tips, tax or legal advice, and anything that no other tool covers.",
}
# Offered only where the classifier also finds them in the user's text, so that a headline cannot trigger them.
ACTION_INTENTS = frozenset({Intent.CREATE_ALERT, Intent.TRADE_REQUEST})


class ToolCallError(Exception):
    """The message tells the model how to correct its call."""


class ToolArguments(BaseModel):
    symbols: list[str] | None = Field(
        None, max_length=MAX_SYMBOL_COUNT, description="Symbols that the user asks about."
    )
    holding_reference: HoldingReference | None = Field(None, description='For "my largest position" and the like.')
    period: str | None = Field(
        None, max_length=60, description='1D, 1W, 1M, YTD, 1Y, ALL, or the user\'s words, such as "since March".'
    )
    account: str | None = Field(None, max_length=200, description="An account's name, if the user names one.")


@dataclass(frozen=True)
class AnalysisTools:
    mentions: Mentions
    previous_text: str
    vocabulary: UserVocabulary
    classified_requests: Sequence[AnalysisRequest]

    def list_tools(self) -> list[ChatCompletionToolParam]:
        parameters = ToolArguments.model_json_schema()
        return [
            {
                "type": "function",
                "function": {"name": intent.value, "description": TOOL_DESCRIPTIONS[intent], "parameters": parameters},
            }
            for intent in self._list_available_intents()
        ]

    def parse_call(self, call: ToolCall) -> AnalysisRequest:
        if call.name not in self._list_available_intents():
            raise ToolCallError("No tool with that name is available for this question.")
        intent = Intent(call.name)
        if intent in ACTION_INTENTS:
            return next(request for request in self.classified_requests if request.intent == intent)
        try:
            arguments = ToolArguments.model_validate_json(call.arguments or "{}")
        except ValidationError as error:
            raise ToolCallError("The arguments must be a JSON object that matches the tool's schema.") from error
        mentions = replace(
            self.mentions,
            symbols=tuple(dict.fromkeys(map(self._resolve_symbol, arguments.symbols or ()))),
            holding_reference=arguments.holding_reference,
            period=self._resolve_period(arguments.period) if arguments.period else self.mentions.period,
            account=self._resolve_account(arguments.account) if arguments.account else None,
        )
        return replace(build_request(intent, mentions), previous_text=self.previous_text)

    def _list_available_intents(self) -> list[Intent]:
        classified_intents = {request.intent for request in self.classified_requests}
        return [intent for intent in TOOL_DESCRIPTIONS if intent not in ACTION_INTENTS - classified_intents]

    def _resolve_symbol(self, name: str) -> str:
        matches = find_symbols(f"symbol {name}", self.vocabulary.holding_names)
        if not matches:
            raise ToolCallError("One of symbols is neither held nor in the catalog.")
        return matches[0].symbol

    def _resolve_period(self, phrase: str) -> RequestedPeriod:
        if phrase.upper() == "ALL":
            return RequestedPeriod("ALL")
        match = find_period(phrase, self.vocabulary.today) or find_period(f"in {phrase}", self.vocabulary.today)
        if match is None:
            raise ToolCallError("period was not understood.")
        return match.period

    def _resolve_account(self, name: str) -> AccountMatch:
        match = find_account(f"my {name} account", self.vocabulary.accounts)
        if match is None or match.account_id is None:
            raise ToolCallError("account must name exactly one of the user's accounts.")
        return match
