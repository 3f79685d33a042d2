def test_liveness_does_not_depend_on_redis(client, unreachable_redis):
    assert client.get("/health").status_code == 200


def test_ready_with_services_running(anonymous_client):
    assert anonymous_client.get("/ready").status_code == 200


def test_not_ready_without_redis(anonymous_client, unreachable_redis):
    assert anonymous_client.get("/ready").status_code == 503


def test_probe_is_answered_over_http_for_any_host(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/health").status_code == 200
