"""What the assistant asks back when it cannot tell what a message means."""

from collections.abc import Sequence

from plainstake.assistant.analyses.requests import Intent
from plainstake.assistant.analyses.results import AnalysisResult, ReasoningStep
from plainstake.assistant.understanding.mentions import Mentions
from plainstake.assistant.understanding.vocabulary import UserVocabulary
from plainstake.brokers.selectors import LinkedAccount

MAX_CHOICE_COUNT = 3
PORTFOLIO_QUESTIONS = {
    Intent.PORTFOLIO_SUMMARY: "What do I own, and what is it worth?",
    Intent.PERFORMANCE: "Am I beating the S&P 500?",
    Intent.CONCENTRATION: "Am I diversified?",
    Intent.RISK: "How risky is my portfolio?",
    Intent.DAILY_MOVERS: "What moved today?",
    Intent.WEEKLY_CHANGES: "What changed this week?",
    Intent.HOLDING_POSITION: "How is my largest position doing?",
    Intent.HOLDING_OPTIONS: "Should I trim my largest position?",
    Intent.ANALYST_VIEW: "What do analysts think of my holdings?",
    Intent.EARNINGS: "Which of my holdings report earnings soon?",
    Intent.DIVIDENDS: "How much do I earn in dividends?",
    Intent.GOAL_PROGRESS: "Am I on track for my goals?",
    Intent.BASKET_STATUS: "How are my baskets doing?",
    Intent.ACTIVITY_HISTORY: "What trades have I made this year?",
    Intent.CREATE_ALERT: "Send me a recap every Monday at 8am",
}
SYMBOL_QUESTIONS = {
    Intent.CONCENTRATION: "Do I own too much {symbol}?",
    Intent.RISK: "How risky is {symbol}?",
    Intent.DAILY_MOVERS: "Why did {symbol} move today?",
    Intent.WEEKLY_CHANGES: "What happened to {symbol} this week?",
    Intent.HOLDING_POSITION: "How is my {symbol} position doing?",
    Intent.HOLDING_OPTIONS: "What are my options for {symbol}?",
    Intent.ANALYST_VIEW: "What do analysts think of {symbol}?",
    Intent.TICKER_RESEARCH: "Tell me about {symbol}",
    Intent.EARNINGS: "When does {symbol} report earnings?",
    Intent.DIVIDENDS: "Does {symbol} pay a dividend?",
    Intent.ACTIVITY_HISTORY: "Show my {symbol} trades",
    Intent.CREATE_ALERT: "Set an alert for {symbol}",
    Intent.TRADE_REQUEST: "Prepare an order for {symbol}",
}


def ask_for_intent(mentions: Mentions, ranked_intents: Sequence[Intent]) -> AnalysisResult:
    questions = SYMBOL_QUESTIONS if mentions.symbols else PORTFOLIO_QUESTIONS
    symbol = mentions.symbols[0] if mentions.symbols else ""
    return _build_result(
        "I’m not sure what you’re asking. Did you mean one of these?",
        "It could mean more than one thing, so I haven’t calculated anything yet.",
        [questions[intent].format(symbol=symbol) for intent in ranked_intents if intent in questions],
    )


def ask_for_first_question() -> AnalysisResult:
    return _build_result(
        "There’s no earlier answer here to explain. You could start with one of these.",
        "It refers to an earlier answer, and I found none.",
        [PORTFOLIO_QUESTIONS[intent] for intent in (Intent.DAILY_MOVERS, Intent.PERFORMANCE, Intent.CONCENTRATION)],
    )


def ask_for_account(mentions: Mentions, vocabulary: UserVocabulary) -> AnalysisResult:
    """Offer the same question for each account that it could mean."""
    assert mentions.account is not None
    match = mentions.account
    before, after = mentions.text[: match.start], mentions.text[match.end :]
    choices = [
        f"{before}{_name_account(account, vocabulary)}{after}" for account in match.candidates or vocabulary.accounts
    ]
    problem = "More than one linked account matches" if match.candidates else "I don’t see a linked account called"
    return _build_result(
        f"{problem} “{match.phrase}”. Did you mean one of these?",
        f"I compared “{match.phrase}” with the names of your linked accounts.",
        choices,
    )


def ask_for_instrument(name: str, intent: Intent, symbols: Sequence[str]) -> AnalysisResult:
    """Offer the same kind of question for each of symbols."""
    question = SYMBOL_QUESTIONS.get(intent, SYMBOL_QUESTIONS[Intent.TICKER_RESEARCH])
    choices = [question.format(symbol=symbol) for symbol in symbols]
    return _build_result(
        f"I couldn’t find a company or fund called “{name}”. Check the spelling, or try one of these.",
        f"I looked for “{name}” among your holdings and the companies and funds that I have data on.",
        [*choices, PORTFOLIO_QUESTIONS[Intent.PORTFOLIO_SUMMARY], PORTFOLIO_QUESTIONS[Intent.DAILY_MOVERS]],
    )


def _name_account(account: LinkedAccount, vocabulary: UserVocabulary) -> str:
    is_name_shared = sum(other.name == account.name for other in vocabulary.accounts) > 1
    name = f"{account.broker_name} {account.name}" if is_name_shared else account.name
    return name if name.lower().endswith("account") else f"{name} account"


def _build_result(sentence: str, reason: str, choices: Sequence[str]) -> AnalysisResult:
    return AnalysisResult(
        intent=Intent.CLARIFICATION,
        title="",
        sentences=[sentence],
        steps=[ReasoningStep("Read your question", reason)],
        follow_ups=list(dict.fromkeys(choices))[:MAX_CHOICE_COUNT],
    )
