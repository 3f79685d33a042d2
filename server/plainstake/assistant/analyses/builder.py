"""Collects the parts of one answer."""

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
from plainstake.assistant.analyses.formatting import LOCALE, FigureFormatter, capitalize_first, describe_account
from plainstake.assistant.analyses.question import QuestionMatcher
from plainstake.assistant.analyses.requests import AnalysisRequest
from plainstake.assistant.analyses.results import (
    MAX_FOLLOW_UP_COUNT,
    AnalysisResult,
    AnswerAction,
    AnswerOption,
    AnswerSource,
    Figure,
    ReasoningStep,
)
from plainstake.market_data.interface import AssetType
from plainstake.market_data.selectors import InstrumentSummary, get_instruments
from plainstake.portfolio.results.overview import FUND_TYPES, Position

MAX_SENTENCE_COUNT = 5
MAX_LIST_ROW_COUNT = 10
MAX_BAR_COUNT = 5
DEFAULT_FOLLOW_UPS = ("Am I beating the S&P 500?", "What moved today?", "Am I diversified?")
GENERAL_FOLLOW_UPS = ("What is an ETF?", "Tell me about VOO", "What is diversification?")


class AnswerBuilder(FigureFormatter):
    """Every analysis receives one. It holds the request and the portfolio, and collects what the analysis writes.

    Only functions named answer_*, add_* and set_* write to it. A describe_* function returns text, and has no effect
    beyond recording the figures that it formats.
    """

    def __init__(self, request: AnalysisRequest, context: AnalysisContext) -> None:
        self.request = request
        self.question = QuestionMatcher(request)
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
        return describe_account(self.portfolio.accounts[0].name)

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

    @property
    def trading_day_label(self) -> str:
        """Either "Today" or the weekday of the last trading day."""
        return capitalize_first(self.trading_day_phrase.removeprefix("on "))

    @property
    def relevant_symbols(self) -> list[str]:
        """The symbols that the question names, or else all that are held."""
        return self.symbols or [position.symbol for position in self.portfolio.holdings]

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
        return instrument is not None and instrument.asset_type in FUND_TYPES

    def get_name(self, symbol: str) -> str:
        """Return the name for a sentence: "Nvidia" for a company, and the symbol for a fund, whose name is long."""
        instrument = self.find_instrument(symbol)
        return instrument.short_name if instrument and instrument.asset_type == AssetType.STOCK else symbol

    def join_names(self, symbols: Iterable[str]) -> str:
        return self.join_truncated([self.get_name(symbol) for symbol in symbols])

    def find_position(self, symbol: str) -> Position | None:
        return next((position for position in self.portfolio.holdings if position.symbol == symbol), None)

    def add_sentence(self, text: str, source: AnswerSource | None = None) -> None:
        """Add sentences in order of importance: those past MAX_SENTENCE_COUNT are dropped."""
        if len(self._sentences) < MAX_SENTENCE_COUNT:
            self._sentences.append(text + self.cite_source(source) if source else text)

    def add_sentences(self, *texts: str | None) -> None:
        """Skip each None, which stands for a sentence that does not apply."""
        for text in filter(None, texts):
            self.add_sentence(text)

    def add_closing_sentence(self, text: str) -> None:
        """Replace the last sentence where the answer already has MAX_SENTENCE_COUNT."""
        self._sentences = [*self._sentences[: MAX_SENTENCE_COUNT - 1], text]

    def add_step(self, title: str, *lines: str | None) -> None:
        """Skip each None, and add no step where no line remains."""
        if detail := "\n".join(filter(None, lines)):
            self._steps.append(ReasoningStep(title, detail))

    def cite_source(self, source: AnswerSource) -> str:
        """List source and return its citation marker."""
        if source not in self._sources:
            self._sources.append(source)
            self.figures.append(Figure("date", source.date))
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
        symbols = sorted((symbol for symbol in amounts if amounts[symbol]), key=lambda symbol: -abs(amounts[symbol]))
        rows = [ContributionsCardRow(symbol, symbol, amounts[symbol]) for symbol in symbols[:MAX_BAR_COUNT]]
        if remainder := other_amount + sum(amounts[symbol] for symbol in symbols[MAX_BAR_COUNT:]):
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


def order_sentences(sentences: Mapping[str, str | None], first_key: str | None) -> list[str]:
    """Return the sentences that are not None, with the one that the question asks for in front."""
    keys = sorted(sentences, key=lambda key: key != first_key)
    return [sentence for key in keys if (sentence := sentences[key])]
