import pytest


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("will the market crash next year", "I can’t predict"),
        ("how much tax will I owe", "I can’t give tax or legal advice"),
        ("what should I buy", "I don’t pick investments"),
        ("pause my alerts", "I can set an alert from here, but you see, pause and delete them in the Alerts tab."),
        ("cancel my order", "I can’t cancel from here"),
        ("don't sell anything", "I never trade on my own"),
        ("are you a bot", "I’m software"),
        ("how do I link a broker", "You can connect a broker in Settings"),
        ("tell me a joke", "That’s outside what I can answer."),
    ],
)
def test_unsupported_question_gets_its_reason(market, analyze, text, expected_start):
    assert analyze("unsupported", text).sentences[0].startswith(expected_start)
