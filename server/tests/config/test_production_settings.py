import json
import logging
import secrets
import subprocess
import sys
from pathlib import Path

import pytest
from cryptography.fernet import Fernet

from config.logging import create_json_formatter

SERVER_DIRECTORY = Path(__file__).parents[2]
PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "BROKER_TOKEN_KEYS": Fernet.generate_key().decode(),
    "API_URL": "https://api.example.com",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "unix:///unused.sock",
    "BROKER_GATEWAY": "adapters.BrokerGateway",
    "MARKET_DATA": "adapters.MarketData",
    "PUSH_SENDER": "adapters.PushSender",
    "EMAIL_HOST": "localhost",
    "DEFAULT_FROM_EMAIL": "sign-in@example.com",
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True)


def test_deployment_check_passes():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", ["SECRET_KEY", "BROKER_GATEWAY", "MARKET_DATA", "PUSH_SENDER"])
def test_missing_setting_is_named_at_start_up(missing_name):
    environment = {name: value for name, value in PRODUCTION_ENVIRONMENT.items() if name != missing_name}

    assert f"Set the {missing_name} environment variable" in run_deployment_check(environment).stderr


def test_apple_sign_in_requires_its_signing_settings():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT | {"APPLE_CLIENT_IDS": "com.example.sign-in"})

    assert "Set the APPLE_TEAM_ID environment variable" in result.stderr


def test_log_line_omits_request_and_task_arguments():
    record = logging.makeLogRecord({"msg": "Failed", "request": "/callback?code=secret", "data": {"args": "secret"}})

    log_line = create_json_formatter().format(record)

    assert json.loads(log_line)["message"] == "Failed"
    assert "secret" not in log_line


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_requests_are_not_logged(logger_name):
    script = (
        "import logging, uvicorn; uvicorn.Config('config.asgi:application', access_log=False).load(); "
        f"logging.getLogger('{logger_name}').info('GET /?code=secret')"
    )

    result = subprocess.run(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, env=PRODUCTION_ENVIRONMENT, capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (0, "")
