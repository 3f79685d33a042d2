"""Chooses between the risk of the portfolio, that of single instruments, and a supposed price change."""

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.sectors import SECTOR_PATTERNS
from plainstake.assistant.analyses.intents.risk.instruments import answer_instrument_risks
from plainstake.assistant.analyses.intents.risk.portfolio import answer_portfolio_risk
from plainstake.assistant.analyses.intents.risk.scenarios import (
    answer_sector_scenario,
    answer_symbol_scenario,
    find_supposed_price,
    get_exposed_value,
)

# A supposed change in either direction, or a named crisis.
SCENARIO_PATTERN = (
    r"what if|\bif .*(fall|fell|drop|crash|tank|lose|down|burst|zero|bust|doubl|tripl|ris[ei]|rose)|crash|recession"
    r"|correction|bear market|meltdown|downturn|stress|simulate|worst.case|sell.?off|lose everything|could i lose"
    r"|2008|bad year|stand to lose"
)
DETAIL_PATTERNS = {
    "steadiest": r"safest|least (risky|volatile)|most stable|steadiest|lowest (beta|risk|vol)",
    "main_risk": r"(biggest|main|largest|greatest) risk",
    "riskiest": (
        r"riskiest|most (risky|volatile)|high(est)?.beta|contribut"
        r"|adds? the most|(which|what) .*(holding|stock)"
    ),
    "drawdown": r"from the top|been down|drawdown|peak|(biggest|worst|deepest|largest) (drop|fall|decline|loss)",
    "scenario": SCENARIO_PATTERN,
    "beta": r"\bbeta\b|sensitiv",
}


def answer_risk(answer: AnswerBuilder) -> None:
    answer.title = "Your risk"
    answer.follow_ups = ["Which holding is the riskiest?", "What if the market falls 20%?", "Am I diversified?"]
    is_scenario = answer.request.fraction or find_supposed_price(answer) is not None
    requested_detail = "scenario" if is_scenario else answer.question.find_detail(DETAIL_PATTERNS)
    sector = answer.question.find_detail(SECTOR_PATTERNS)
    if answer.symbols and requested_detail == "scenario":
        _answer_symbol_change(answer, answer.symbols[0])
        if other_names := answer.join_names(answer.symbols[1:]):
            answer.add_closing_sentence(f"I work out one move at a time, so ask me about {other_names} next.")
    elif answer.symbols:
        answer_instrument_risks(answer, requested_detail)
    elif sector and requested_detail == "scenario":
        answer_sector_scenario(answer, sector)
    else:
        answer_portfolio_risk(answer, requested_detail)


def _answer_symbol_change(answer: AnswerBuilder, symbol: str) -> None:
    name = answer.get_name(symbol)
    position = answer.find_position(symbol)
    if position and position.value is None:
        answer.add_sentence(f"I have no price for {name}, so I can’t work out what a move in it would do.")
    elif value := get_exposed_value(answer, symbol):
        answer_symbol_scenario(answer, symbol, value)
    else:
        answer.add_sentence(
            f"A move in {name} wouldn’t affect you directly, because I see none among your "
            f"holdings{answer.account_phrase}."
        )
        answer_instrument_risks(answer, None)
