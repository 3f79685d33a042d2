def list_suggestion_texts(api_client):
    return [suggestion["text"] for suggestion in api_client.get("/suggestions").json()["suggestions"]]


def get_watch_points(api_client, symbol):
    return {point["kind"]: point for point in api_client.get(f"/instruments/{symbol}/research").json()["watch_points"]}


def test_suggestions_come_from_the_holdings(portfolio, api_client):
    assert list_suggestion_texts(api_client) == [
        "Am I beating the S&P 500?",
        "Why is my portfolio up today?",
        "Do I own too much Alpha?",
        "What changed this week?",
        "Tell me if FFF drops below 90",
    ]


def test_suggestions_without_a_connection_need_no_holdings(market, api_client):
    assert "What is an ETF?" in list_suggestion_texts(api_client)


def test_research_notes_need_no_connection(market, api_client):
    points = get_watch_points(api_client, "aaa")

    assert (points["earnings"]["title"], points["earnings"]["detail"]) == (
        "Earnings on March 10",
        "In 7 days, after the market closes",
    )
    assert "ownership" not in points


def test_news_watch_point_has_its_source(market, api_client):
    source = get_watch_points(api_client, "AAA")["news"]["source"]

    assert (source["publisher"], source["date"]) == ("Example Wire", "2026-03-03")


def test_ownership_adds_direct_and_fund_holdings(portfolio, api_client):
    point = get_watch_points(api_client, "AAA")["ownership"]

    assert (point["title"], point["detail"]) == (
        "You already own $3,700 of it",
        "37% of your portfolio, with $200 of it through FFF",
    )


def test_ownership_through_a_fund_names_the_fund(portfolio, api_client):
    point = get_watch_points(api_client, "DDD")["ownership"]

    assert (point["title"], point["detail"]) == ("You already own $100 of it", "Through Broad Fund")


def test_unknown_symbol_is_not_found(market, api_client):
    assert api_client.get("/instruments/NOPE/research").status_code == 404
