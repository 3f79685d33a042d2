"""How far along each goal is, and what reaching it would take."""

from collections.abc import Sequence
from decimal import ROUND_CEILING, ROUND_DOWN, Decimal

from plainstake.analytics.goals import GoalStatus, calculate_required_return
from plainstake.assistant.analyses.builder import AnswerBuilder
from plainstake.assistant.analyses.cards import AnswerCard, ProgressCard, ProgressCardRow
from plainstake.assistant.analyses.formatting import MAX_NAMED_COUNT, join_words
from plainstake.assistant.analyses.inputs.named_items import select_named_items
from plainstake.assistant.analyses.results import AnswerAction
from plainstake.goals.selectors import GoalProgress, list_goal_progress

NAMED_TARGET_PATTERN = r"\b(hit|reach|get to|road to|from|until|till)\b"
# A required annual return above this is not stated, because no plan can rely on it.
MAX_STATED_RETURN = 0.5
# Progress is rounded down, so that an unreached goal never reads as 100%.
PROGRESS_STEP = Decimal("0.001")


def answer_goal_progress(answer: AnswerBuilder) -> None:
    answer.title = "Your goals"
    answer.follow_ups = ["How have I done this year?", "How much have I deposited?", "What if the market falls 20%?"]
    all_goals = list_goal_progress(answer.context.user)
    answer.actions.append(AnswerAction(kind="open_goals", label="Open goals" if all_goals else "Add a goal"))
    if answer.request.amount and answer.portfolio.accounts and answer.question.has_mention(NAMED_TARGET_PATTERN):
        _add_named_target_sentences(answer, answer.request.amount)
        return
    if not all_goals:
        _answer_without_goals(answer)
        return

    goals = select_named_items(answer.request.text, all_goals) or all_goals
    if len(goals) == 1:
        answer.title = goals[0].name
        _add_goal_sentences(answer, goals[0])
    else:
        for goal in goals[:MAX_NAMED_COUNT]:
            answer.add_sentence(f"{_describe_progress(answer, goal)}{_describe_pace(answer, goal)}.")
        if any(goal.overlapping_goal_names for goal in goals):
            answer.add_sentence("Some of these goals share an account, so the same money counts toward each.")
    if any(goal.monthly_amount for goal in goals):
        answer.add_sentence("Monthly amounts assume no investment gains or losses, which I can’t predict.")
    for goal in goals[:MAX_NAMED_COUNT]:
        _add_goal_step(answer, goal)
    _set_progress_card(answer, goals)


def _answer_without_goals(answer: AnswerBuilder) -> None:
    balance = answer.format_amount(answer.portfolio.total_value) if answer.portfolio.accounts else "accounts"
    answer.add_sentence("You haven’t set a goal yet, so I have no target to measure you against.")
    answer.add_sentence(f"Add one with an amount and a date, and I’ll track your {balance} against it.")
    answer.add_step("Looked for your goals", "There are none yet.")


def _add_named_target_sentences(answer: AnswerBuilder, target_amount: Decimal) -> None:
    total_value = answer.portfolio.total_value
    total = f"{answer.format_amount(total_value)}{answer.account_phrase}"
    target = answer.format_amount(target_amount)
    gap = answer.format_amount(target_amount - total_value, "never")
    if total_value >= target_amount:
        answer.add_sentence(f"You’re already {gap} past {target}, with {total}.")
    else:
        answer.add_sentence(f"You have {total}, which is {gap} short of {target}.")
        answer.add_sentence(
            "I can’t predict when you’ll get there, but a goal with a date shows what to add each month."
        )
    answer.add_step("Compared your total with the amount", f"{total} against {target} is a gap of {gap}.")


def _add_goal_sentences(answer: AnswerBuilder, goal: GoalProgress) -> None:
    answer.add_sentence(f"{_describe_progress(answer, goal)}.")
    if not goal.remaining_amount:
        return
    remaining_amount = _format_required_amount(answer, goal, goal.remaining_amount)
    target_date = answer.format_date(goal.target_date)
    if goal.status == GoalStatus.OVERDUE:
        answer.add_sentence(f"Its date, {target_date}, has passed with {remaining_amount} still to go.")
    elif goal.monthly_amount:
        monthly_amount = _format_required_amount(answer, goal, goal.monthly_amount)
        answer.add_sentence(
            f"To cover the other {remaining_amount} by {target_date}, you’d need to add {monthly_amount} a month."
        )
    required_return = calculate_required_return(
        current_amount=goal.current_amount or Decimal(0), target_amount=goal.target_amount, months_left=goal.months_left
    )
    if required_return is not None and required_return < MAX_STATED_RETURN:
        answer.add_sentence(
            f"Without adding anything, it would take a return of about {answer.format_percent(required_return)} a year."
        )
    if goal.overlapping_goal_names:
        names = join_words([f"“{name}”" for name in goal.overlapping_goal_names])
        answer.add_sentence(f"The same money also counts toward {names}.")


def _describe_progress(answer: AnswerBuilder, goal: GoalProgress) -> str:
    """Return a sentence without its full stop."""
    target_amount = _format_goal_amount(answer, goal, goal.target_amount)
    if goal.current_amount is None or goal.progress is None:
        return f"“{goal.name}” has a target of {target_amount}, but no linked account that I can measure it with"
    amounts = f"{_format_goal_amount(answer, goal, goal.current_amount)} of {target_amount}"
    if goal.status == GoalStatus.REACHED:
        return f"You’ve reached “{goal.name}”, with {amounts}"
    return f"You’re {_format_progress(answer, goal.progress)} of the way to “{goal.name}”, with {amounts}"


def _describe_pace(answer: AnswerBuilder, goal: GoalProgress) -> str:
    if not goal.monthly_amount:
        return ""
    monthly_amount = _format_required_amount(answer, goal, goal.monthly_amount)
    return f"; the rest would take {monthly_amount} a month until {answer.format_date(goal.target_date)}"


def _add_goal_step(answer: AnswerBuilder, goal: GoalProgress) -> None:
    if goal.current_amount is None or goal.progress is None:
        answer.add_step(f"Checked “{goal.name}”", "It has no linked account with a known value.")
        return
    current_amount = _format_goal_amount(answer, goal, goal.current_amount)
    target_amount = _format_goal_amount(answer, goal, goal.target_amount)
    account_names = join_words([account.name for account in goal.accounts])
    lines = [f"{current_amount} in {account_names} ÷ {target_amount} is {_format_progress(answer, goal.progress)}."]
    if goal.monthly_amount and goal.remaining_amount:
        remaining_amount = _format_required_amount(answer, goal, goal.remaining_amount)
        months = answer.format_count(max(goal.months_left, 1), "month")
        monthly_amount = _format_required_amount(answer, goal, goal.monthly_amount)
        lines.append(f"{remaining_amount} to go ÷ {months} is {monthly_amount}, rounded up.")
    answer.add_step(f"Measured “{goal.name}”", *lines)


def _set_progress_card(answer: AnswerBuilder, goals: Sequence[GoalProgress]) -> None:
    rows = [
        ProgressCardRow(
            goal.name,
            f"{_format_goal_amount(answer, goal, goal.target_amount)} by {answer.format_date(goal.target_date)}",
            goal.progress,
        )
        for goal in goals
        if goal.progress is not None
    ]
    if rows:
        answer.card = AnswerCard(progress=ProgressCard(rows))


def _format_goal_amount(answer: AnswerBuilder, goal: GoalProgress, amount: Decimal) -> str:
    return answer.format_amount(amount, currency=goal.currency)


def _format_required_amount(answer: AnswerBuilder, goal: GoalProgress, amount: Decimal) -> str:
    """Round up to a whole unit, as the Goals screen does, so that paying the stated amount is enough."""
    return _format_goal_amount(answer, goal, amount.to_integral_value(ROUND_CEILING))


def _format_progress(answer: AnswerBuilder, progress: Decimal) -> str:
    return answer.format_percent(progress.quantize(PROGRESS_STEP, ROUND_DOWN))
