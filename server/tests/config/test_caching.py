def test_responses_are_not_stored_in_http_caches(api_client):
    assert api_client.get("/portfolio").headers["Cache-Control"] == "no-store"
