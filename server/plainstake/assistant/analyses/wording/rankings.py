"""The best and the worst holding by gain since purchase."""

from collections.abc import Sequence
from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.inputs.holdings import rank_by_gain_return
from plainstake.assistant.analyses.wording.holdings import (
    describe_gain_arithmetic,
    describe_omitted_gains,
    describe_unknown_gain_reason,
    set_gains_card,
)
from plainstake.portfolio.results.overview import Position

BOTH_ENDS_PATTERN = (
    r"(winners|gainers|best|helped|contributors) (and|&) (biggest |what )?(losers|worst|hurt|detractors)"
)
# Asks for every holding at a loss, unlike "which is losing the most".
LOSS_LIST_PATTERN = r"(which|what|any) .*(losing(?! .*most)|underwater|in the red|at a loss)"
RANKING_PATTERNS = {
    "worst": r"worst|loser|laggard|\bdrag|\bhurt|weakest|(lost|losing|cost|down)( me)? the most|biggest loss"
    r"|\bdud\b|lowest (\w+ )?(gain|return)"
    rf"|{LOSS_LIST_PATTERN}",
    "best": r"attribution|\bbest\b|winner|gainer|top perform|strongest|carr(y|ied)|\brank"
    r"|(made|making|earned|up|grown|gained)( me)? the most"
    r"|biggest gain|contribut|\bdriv(ing|es|er)|\bdrove|\bhelped"
    r"|highest (\w+ )?(gain|return)|money.?maker|worked out",
}
# Ranks by the amount gained, in place of the percentage.
MONEY_PATTERN = (
    r"money|dollar|contribut|carr(y|ied)|\bdrag|\bhurt|\bdriv|\bdrove|helped|(made|lost|cost)( me)? the most"
)


def answer_gain_ranking(answer: AnswerBuilder, superlative: str) -> None:
    """superlative is a key of RANKING_PATTERNS."""
    answer.title = f"Your {superlative} holding"
    positions = rank_by_gain_return(answer.portfolio)
    if not answer.portfolio.holdings:
        answer.add_sentence(
            f"You don’t hold any stocks or funds{answer.account_phrase} yet, so there’s nothing to rank."
        )
        return
    if not positions:
        answer.add_sentence(f"I can’t rank your holdings by gain, because {describe_unknown_gain_reason(answer)}.")
        answer.follow_ups = [f"Which holding did {superlative} over the past year?"]
        return
    is_loss_question = answer.question.has_mention(LOSS_LIST_PATTERN)
    is_by_amount = answer.question.has_mention(MONEY_PATTERN) and not is_loss_question
    if is_by_amount:
        positions.sort(key=lambda position: -(position.gain or 0))
    if superlative == "worst":
        positions.reverse()
    first = positions[0]

    sentences = [_describe_first(answer, first, superlative), _describe_second(answer, positions)]
    if len(positions) > 1:
        sentences.insert(0 if is_loss_question else len(sentences), _describe_losses(answer, positions))
    unranked_symbols = [position.symbol for position in answer.portfolio.holdings if position.gain_return is None]
    answer.add_sentences(*sentences, describe_omitted_gains(answer, unranked_symbols))
    arithmetic = describe_gain_arithmetic(answer, first.value or Decimal(0), first.cost_basis or Decimal(0))
    measure = "money" if is_by_amount else "percent"
    answer.add_step(
        f"Ranked them by gain in {measure}",
        f"{answer.get_name(first.symbol)}: {arithmetic}",
    )
    set_gains_card(answer, positions)
    opposite_superlative = "best" if superlative == "worst" else "worst"
    answer.follow_ups = [
        f"What are my options for {first.symbol}?",
        f"Which is my {opposite_superlative} holding?",
    ]


def _describe_first(answer: AnswerBuilder, position: Position, superlative: str) -> str:
    change = _describe_gain(answer, position)
    if len(answer.portfolio.holdings) == 1:
        superlative = "only"
    elif ((position.gain or 0) > 0) == (superlative == "worst"):
        change = f"though it’s still {change}"
    origin = "since you bought it" if position.quantity > 0 else "since you sold it short"
    return (
        f"{answer.get_name(position.symbol)} is your {superlative} holding{answer.account_phrase}, {change} {origin}."
    )


def _describe_second(answer: AnswerBuilder, positions: Sequence[Position]) -> str | None:
    if len(positions) == 1:
        return None
    if answer.question.has_mention(BOTH_ENDS_PATTERN):
        opening = "At the other end is"
        position = positions[-1]
    else:
        opening = "Next is"
        position = positions[1]
    return f"{opening} {answer.get_name(position.symbol)}, {_describe_gain(answer, position)}."


def _describe_losses(answer: AnswerBuilder, positions: Sequence[Position]) -> str:
    symbols = [position.symbol for position in positions if (position.gain or 0) < 0]
    has_short_position = any(position.quantity < 0 for position in positions)
    loss_phrase = "at a loss" if has_short_position else "worth less than you paid"
    if not symbols:
        return f"None of your {answer.format_count(len(positions), 'holding')} is {loss_phrase}."
    verb = "is" if len(symbols) == 1 else "are"
    return f"{answer.join_names(symbols)} {verb} {loss_phrase}."


def _describe_gain(answer: AnswerBuilder, position: Position) -> str:
    return answer.describe_amount_change(position.gain or Decimal(0), position.gain_return)
