def test_clear_alert_is_saved_and_confirmed(market, analyze, user):
    result = analyze("create_alert", "tell me if AAA drops below 90")

    assert result.sentences == ["I’ll let you know if Alpha drops below $90.", "It’s at $100 now, 10% away."]
    assert result.card.alert.alert.id == user.alerts.get().id


def test_ambiguous_alert_saves_nothing(market, analyze, user):
    result = analyze("create_alert", "tell me when AAA hits 90")

    assert result.card.alert.outcome == "needs_confirmation"
    assert not user.alerts.exists()
