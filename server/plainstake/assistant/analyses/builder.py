"""Collects the parts of one answer."""

import re
from collections.abc import Iterable, Mapping
from decimal import Decimal
from functools import cached_property
from itertools import islice

from babel import dates

from plainstake.assistant.analyses.cards import (
    AnswerCard,
    ContributionsCard,
    ContributionsCardRow,
    ListCard,
    ListCardRow,
)
from plainstake.assistant.analyses.context import AnalysisContext
from plainstake.assistant.analyses.formatting import LOCALE, FigureFormatter
from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.assistant.analyses.results import (
    MAX_FOLLOW_UP_COUNT,
    AnalysisResult,
    AnswerAction,
    AnswerOption,
    AnswerSource,
    ReasoningStep,
)
from plainstake.market_data.interface import AssetType
from plainstake.market_data.selectors import InstrumentSummary, get_instruments
from plainstake.market_data.symbol_finder import find_symbols
from plainstake.portfolio.results.overview import Position

MAX_SENTENCE_COUNT = 5
MAX_LIST_ROW_COUNT = 10
MAX_BAR_COUNT = 5
SYMBOL_MASK = "SYMBOL"
DEFAULT_FOLLOW_UPS = ("Am I beating the S&P 500?", "What moved today?", "Am I diversified?")
GENERAL_FOLLOW_UPS = ("What is an ETF?", "Tell me about VOO", "What is diversification?")


class AnswerBuilder(FigureFormatter):
    def __init__(self, request: AnalysisRequest, context: AnalysisContext) -> None:
        self.request = request
        self.context = context
        self.snapshot = context.get_snapshot(request.account_id)
        self.portfolio = self.snapshot.portfolio
        super().__init__(self.portfolio.currency, context.today)
        self.title = ""
        self.symbols = list(request.symbols)
        self.card: AnswerCard | None = None
        self.options: list[AnswerOption] = []
        self.actions: list[AnswerAction] = []
        self.follow_ups: list[str] = []
        self._sentences: list[str] = []
        self._steps: list[ReasoningStep] = []
        self._sources: list[AnswerSource] = []

    @property
    def scope(self) -> str:
        """What the answer covers: "your portfolio", or "your Roth IRA account"."""
        if self.request.account_id is None or not self.portfolio.accounts:
            return "your portfolio"
        name = self.portfolio.accounts[0].name
        return f"your {name}" if name.lower().endswith("account") else f"your {name} account"

    @property
    def account_phrase(self) -> str:
        """An empty string, or " in your Roth IRA account"."""
        return f" in {self.scope}" if self.request.account_id else ""

    @property
    def is_trading_day_today(self) -> bool:
        return self.portfolio.trading_day >= self.current_date

    @property
    def trading_day_phrase(self) -> str:
        if self.is_trading_day_today:
            return "today"
        return f"on {dates.format_date(self.portfolio.trading_day, 'EEEE', locale=LOCALE)}"

    @cached_property
    def _instruments(self) -> dict[str, InstrumentSummary | None]:
        symbols = [*self.request.symbols, *(position.symbol for position in self.portfolio.holdings)]
        return dict.fromkeys(symbols) | get_instruments(symbols)

    def find_instrument(self, symbol: str) -> InstrumentSummary | None:
        if symbol not in self._instruments:
            self._instruments[symbol] = get_instruments([symbol]).get(symbol)
        return self._instruments[symbol]

    def is_fund(self, symbol: str) -> bool:
        instrument = self.find_position(symbol) or self.find_instrument(symbol)
        return instrument is not None and instrument.asset_type in (AssetType.ETF, AssetType.FUND)

    def get_name(self, symbol: str) -> str:
        """Return the name for a sentence: "Nvidia" for a company, and the symbol for a fund, whose name is long."""
        instrument = self.find_instrument(symbol)
        return instrument.short_name if instrument and instrument.asset_type == AssetType.STOCK else symbol

    def find_position(self, symbol: str) -> Position | None:
        return next((position for position in self.portfolio.holdings if position.symbol == symbol), None)

    @cached_property
    def _masked_texts(self) -> list[str]:
        """The question and the one it follows up. Names are masked, so that "Costco" is no question about cost."""
        texts = []
        for text in filter(None, (self.request.text, self.request.previous_text)):
            for match in reversed(find_symbols(text) if self.request.symbols else []):
                text = f"{text[: match.start]}{SYMBOL_MASK}{text[match.end :]}"
            texts.append(text.replace("’", "'"))
        return texts

    def find_detail(self, patterns: Mapping[str, str]) -> str | None:
        """Return the first key whose pattern matches the question, or else the question that it follows up."""
        for text in self._masked_texts:
            for detail, pattern in patterns.items():
                if re.search(pattern, text, re.IGNORECASE):
                    return detail
        return None

    def has_mention(self, pattern: str) -> bool:
        return self.find_detail({"mention": pattern}) is not None

    def add_sentence(self, text: str, source: AnswerSource | None = None) -> None:
        """Add sentences in order of importance: those past MAX_SENTENCE_COUNT are dropped."""
        if len(self._sentences) < MAX_SENTENCE_COUNT:
            self._sentences.append(text + self.cite_source(source) if source else text)

    def add_step(self, title: str, detail: str) -> None:
        self._steps.append(ReasoningStep(title, detail))

    def cite_source(self, source: AnswerSource) -> str:
        """List source and return its citation marker."""
        if source not in self._sources:
            self._sources.append(source)
            self.format_date(source.date)
        return f"[{self._sources.index(source) + 1}]"

    def set_list_card(self, title: str, rows: Iterable[ListCardRow]) -> None:
        """Pass a generator for a long list: only the rows that are shown, and one more, are formatted."""
        first_rows = list(islice(rows, MAX_LIST_ROW_COUNT + 1))
        if len(first_rows) > MAX_LIST_ROW_COUNT:
            title = f"{title} ({self.format_number(MAX_LIST_ROW_COUNT)} shown)"
        if first_rows:
            self.card = AnswerCard(list=ListCard(title, first_rows[:MAX_LIST_ROW_COUNT]))

    def set_contributions_card(self, amounts: Mapping[str, Decimal], other_amount: Decimal = Decimal(0)) -> None:
        """Show the largest amounts by symbol, and one row for the rest, so that the rows add up to the total."""
        ranked_amounts = sorted((item for item in amounts.items() if item[1]), key=lambda item: -abs(item[1]))
        rows = [ContributionsCardRow(symbol, symbol, amount) for symbol, amount in ranked_amounts[:MAX_BAR_COUNT]]
        if remainder := other_amount + sum(amount for _, amount in ranked_amounts[MAX_BAR_COUNT:]):
            rows.append(ContributionsCardRow("Other", None, remainder))
        if len(rows) > 1:
            self.card = AnswerCard(contributions=ContributionsCard(self.currency, rows))

    def build_result(self) -> AnalysisResult:
        defaults = DEFAULT_FOLLOW_UPS if self.portfolio.holdings else GENERAL_FOLLOW_UPS
        asked_text = self.request.text.strip(" ?").lower()
        follow_ups = [
            text for text in dict.fromkeys([*self.follow_ups, *defaults]) if text.strip("?").lower() != asked_text
        ]
        return AnalysisResult(
            intent=self.request.intent,
            title=self.title,
            sentences=self._sentences,
            symbols=self.symbols,
            steps=self._steps,
            sources=self._sources,
            card=self.card,
            options=self.options,
            actions=self.actions,
            follow_ups=follow_ups[:MAX_FOLLOW_UP_COUNT],
            figures=list(dict.fromkeys(self.figures)),
        )
