"""The best and the worst holding, since purchase or over a period."""

from decimal import Decimal

from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.wording.holdings import build_gain_row, join_limited, rank_by_gain_return
from plainstake.portfolio.results.overview import Position
from plainstake.portfolio.results.performance import Contribution, PerformanceDetail

BOTH_ENDS_PATTERN = r"(winners|gainers|best) (and|&) (biggest )?(losers|worst)"
LOSS_LIST_PATTERN = r"(which|what|any) .*(losing(?! .*most)|underwater|in the red|at a loss)"
RANKING_PATTERNS = {
    "worst": r"worst|loser|laggard|\bdrag|\bhurt|weakest|(lost|losing|cost|down)( me)? the most|biggest loss"
    rf"|{LOSS_LIST_PATTERN}",
    "best": r"attribution|\bbest\b|winner|gainer|top perform|strongest|carr(y|ied)|\brank"
    r"|(made|making|earned|up|grown|gained)( me)? the most"
    r"|biggest gain|contribut|\bdriv(ing|es|er)|\bdrove|\bhelped",
}
MONEY_PATTERN = (
    r"money|dollar|contribut|carr(y|ied)|\bdrag|\bhurt|\bdriv|\bdrove|helped|(made|lost|cost)( me)? the most"
)


def answer_gain_ranking(answer: AnswerBuilder, *, is_worst: bool) -> None:
    """Rank the current holdings by their gain since purchase."""
    word = "worst" if is_worst else "best"
    answer.title = f"Your {word} holding"
    positions = rank_by_gain_return(answer.portfolio)
    if not positions:
        answer.add_sentence("I can’t rank your holdings by gain, because your broker didn’t report what you paid.")
        answer.follow_ups = [f"Which holding did {word} over the past year?"]
        return
    is_by_amount = answer.has_mention(MONEY_PATTERN)
    if is_by_amount:
        positions.sort(key=lambda position: -(position.gain or 0))
    if is_worst:
        positions.reverse()
    losing_names = [answer.get_name(position.symbol) for position in positions if (position.gain or 0) < 0]
    lists_losses = is_worst and len(losing_names) > 1 and answer.has_mention(LOSS_LIST_PATTERN)
    if lists_losses:
        answer.add_sentence(f"{join_limited(answer, losing_names)} are worth less than you paid.")
    first_name = answer.get_name(positions[0].symbol)
    rank = word if len(answer.portfolio.holdings) > 1 else "only"
    is_contrary = rank == word and ((positions[0].gain or 0) > 0) == is_worst
    answer.add_sentence(
        f"{first_name} is your {rank} holding{answer.account_phrase}, "
        f"{'though it’s still ' if is_contrary else ''}{_describe_gain(answer, positions[0])} since you bought it."
    )
    if len(positions) > 1:
        opening, other = (
            ("At the other end is", positions[-1])
            if answer.has_mention(BOTH_ENDS_PATTERN)
            else ("Next is", positions[1])
        )
        answer.add_sentence(f"{opening} {answer.get_name(other.symbol)}, {_describe_gain(answer, other)}.")
    if len(positions) > 1 and not lists_losses:
        answer.add_sentence(_describe_loss_count(answer, len(losing_names), len(positions)))
    if unknown_names := [
        answer.get_name(item.symbol) for item in answer.portfolio.holdings if item.gain_return is None
    ]:
        answer.add_sentence(f"I left out {join_limited(answer, unknown_names)}, where the gain is unknown.")
    answer.add_step(
        f"Ranked them by gain in {'money' if is_by_amount else 'percent'}",
        f"{first_name}: {answer.format_amount(positions[0].value or Decimal(0))} now − "
        f"{answer.format_amount(positions[0].cost_basis or Decimal(0))} paid = "
        f"{answer.format_amount(positions[0].gain or Decimal(0))}. Dividends aren’t included.",
    )
    answer.set_list_card("Gain since you bought", (build_gain_row(answer, position) for position in positions))
    answer.follow_ups = [
        f"What are my options for {positions[0].symbol}?",
        f"Which is my {'best' if is_worst else 'worst'} holding?",
    ]


def add_contribution_ranking(
    answer: AnswerBuilder, detail: PerformanceDetail, period_phrase: str, *, is_worst: bool
) -> None:
    """Name the holdings that added or cost the most over a period."""
    contributions = detail.contributions[::-1] if is_worst else detail.contributions
    if not contributions:
        answer.add_sentence(f"You held no stocks or funds {period_phrase}, so there’s nothing to rank.")
        return
    first = contributions[0]
    name, effect = answer.get_name(first.symbol), describe_contribution(answer, first)
    if first.gain == 0 or (first.gain < 0) != is_worst:
        answer.add_sentence(
            f"None of your holdings {'lost' if is_worst else 'made'} money {period_phrase}; "
            f"the {'weakest' if is_worst else 'best'} was {name}, which {effect}."
        )
    else:
        answer.add_sentence(f"{name} {'hurt' if is_worst else 'helped'} you most {period_phrase}: it {effect}.")
    if len(contributions) > 1 and answer.has_mention(BOTH_ENDS_PATTERN):
        last = contributions[-1]
        answer.add_sentence(f"At the other end, {answer.get_name(last.symbol)} {describe_contribution(answer, last)}.")
    elif len(contributions) > 1:
        second = contributions[1]
        answer.add_sentence(
            f"Next was {answer.get_name(second.symbol)}, which {describe_contribution(answer, second)}."
        )
    known_returns = [(item.price_return, item) for item in contributions if item.price_return is not None]
    if known_returns:
        price_return, leader = (min if is_worst else max)(known_returns, key=lambda pair: pair[0])
        if leader not in contributions[:2]:
            answer.add_sentence(
                f"By share price alone, {answer.get_name(leader.symbol)} did {'worst' if is_worst else 'best'}: "
                f"it {answer.describe_return(price_return)}."
            )
    set_period_contributions_card(answer, detail)


def describe_contribution(answer: AnswerBuilder, contribution: Contribution) -> str:
    """Return "added $1,054 as its price rose 2.4%"."""
    effect = f"{'added' if contribution.gain >= 0 else 'cost you'} {answer.format_amount(contribution.gain, 'never')}"
    if contribution.price_return is None:
        return effect
    conjunction = "as" if (contribution.price_return >= 0) == (contribution.gain >= 0) else "although"
    return f"{effect} {conjunction} its price {answer.describe_return(contribution.price_return)}"


def set_period_contributions_card(answer: AnswerBuilder, detail: PerformanceDetail) -> None:
    answer.set_contributions_card({item.symbol: item.gain for item in detail.contributions}, detail.other_gain)


def _describe_loss_count(answer: AnswerBuilder, loss_count: int, position_count: int) -> str:
    if loss_count == 0:
        return "None of them is worth less than you paid."
    if loss_count == position_count:
        return "Every one of them is worth less than you paid."
    return (
        f"Of {answer.format_count(position_count, 'holding')}, {answer.format_number(loss_count)} "
        f"{'is' if loss_count == 1 else 'are'} worth less than you paid."
    )


def _describe_gain(answer: AnswerBuilder, position: Position) -> str:
    return answer.describe_amount_change(position.gain or Decimal(0), position.gain_return)
