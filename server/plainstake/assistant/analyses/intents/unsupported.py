"""Says why there is no answer, and what the app can answer instead."""

from plainstake.assistant.analyses.builder import AnswerBuilder

TOPIC_PATTERNS = {
    "greeting": (
        r"^\W*(hi|hello|hey|yo|good (morning|afternoon|evening))\W*$|who are you|what (can|do) you do"
        r"|^\W*help\W*$"
    ),
    "identity": r"are you (a |an )?(bot|robot|human|real|ai\b|person|advis)",
    "manage_alerts": r"\b(alerts?|recaps?|notifications?)\b",
    "cancel_order": r"cancel|\bundo\b",
    "no_trade": r"(don'?t|do not|never) (sell|buy|trade|place)",
    "connection": r"\b(link|connect|add)\b.*\b(broker|account)",
    # The whole message is an acknowledgement, thanks, or both.
    "thanks": r"^\W*(ok(ay)?|cool|great|nice|got it)?\W*(thanks?( you)?|thx|cheers)?\W*$",
    "tax": r"deduct|need a will|\btax|\birs\b|\b(a|my|living|family) trust\b|estate plan|(il)?legal",
    "crypto": r"crypto|bitcoin|\bbtc\b|ethereum|doge|\bnft",
    "transfer": r"withdraw|wire\b|(send|move|transfer) .*(money|cash|\$)|deposit",
    "settings": r"password|e-?mail|delete my|log ?out|sign out|currency|disconnect|unlink",
    "pick": (
        r"to (buy|invest)|recommend|best (stock|etf|fund|invest)|what (should i|to) (buy|invest)|\btips?\b|get rich"
        r"|double my|guarantee|\bpick\b"
    ),
    "prediction": r"recession|\bwill\b|predict|forecast|going to|next (week|month|year)|tomorrow|\bbottom\b",
}
TOPIC_SENTENCES = {
    "greeting": "Hello. I answer questions about your investments, and show how I worked each one out.",
    "identity": "I’m software, not a person or an adviser, and every figure I give is calculated from your data.",
    "manage_alerts": "I can set an alert from here, but you see, pause and delete them in the Alerts tab.",
    "cancel_order": "I can’t cancel from here, but you can cancel an order on its own screen until it fills.",
    "no_trade": "I never trade on my own: nothing is bought or sold unless you review and confirm it.",
    "connection": "You can connect a broker in Settings, and you sign in on the broker’s own page.",
    "thanks": "Glad to help.",
    "tax": "I can’t give tax or legal advice, because it depends on things I can’t see, such as your income.",
    "crypto": "I don’t cover crypto, only stocks and funds.",
    "transfer": "I can’t move money: it always stays at your broker, so deposits and withdrawals happen there.",
    "settings": "I can’t change that from here. Your e-mail, currency and connections are in Settings.",
    "pick": "I don’t pick investments or tell you what to buy.",
    "prediction": "I can’t predict prices or markets, and nobody can do it reliably.",
}
OTHER_TOPIC_SENTENCE = "That’s outside what I can answer."


def answer_unsupported(answer: AnswerBuilder) -> None:
    topic = answer.question.find_detail(TOPIC_PATTERNS)
    answer.add_sentence(TOPIC_SENTENCES.get(topic or "", OTHER_TOPIC_SENTENCE))
    if answer.symbols and topic != "tax":
        symbol = answer.symbols[0]
        answer.add_sentence(
            f"I can show what analysts expect for {answer.get_name(symbol)}, how it has done, and how much it swings."
        )
        answer.follow_ups = [
            f"What do analysts think of {symbol}?",
            f"How has {symbol} done this year?",
            f"How risky is {symbol}?",
        ]
    elif topic == "tax" and answer.portfolio.holdings:
        answer.add_sentence(
            "I can estimate the gain that selling a holding would realize, which is the figure a tax adviser "
            "will ask for."
        )
        symbol = answer.relevant_symbols[0]
        answer.follow_ups = [f"What are my options for {symbol}?", "What’s my total gain?", "What is a capital gain?"]
    elif answer.portfolio.holdings:
        answer.add_sentence(
            "I can tell you how you’re doing against the S&P 500, what moved and why, where your risks are, and what "
            "your options are for any holding."
        )
    else:
        answer.add_sentence("I can research a company or fund, explain an investing term, or set a price alert.")
