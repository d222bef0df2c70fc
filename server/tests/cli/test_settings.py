from unittest.mock import Mock

import pytest

from dev.databases import replace_database_name


@pytest.fixture(autouse=True)
def run_server(monkeypatch):
    mock = Mock()
    monkeypatch.setattr("uvicorn.run", mock)
    return mock


async def test_valid_settings_start_the_server(run_command, run_server):
    await run_command("serve")

    run_server.assert_called_once()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", None),
        ("DATABASE_URL", "mysql://localhost/halba"),
        ("SECRET_KEY", None),
        ("SECRET_KEY", "s" * 31),
        ("SMTP_URL", None),
        ("SMTP_URL", "https://localhost"),
        ("MAIL_FROM", "halba"),
        ("UPLOAD_DIRECTORY", ""),
        ("PUBLIC_URL", "halba.example.com"),
    ],
)
async def test_missing_or_invalid_setting_is_named(run_command, name, value):
    result = await run_command("serve", **{name: value})

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, name)


async def test_invalid_secret_is_not_printed(run_command):
    result = await run_command("serve", SECRET_KEY="short-secret")

    assert "short-secret" not in result.output


async def test_check_ledger_needs_only_the_database(run_command):
    result = await run_command("check-ledger", SECRET_KEY=None, SMTP_URL=None)

    assert result.exit_code == 0


@pytest.mark.parametrize("command", ["check-ledger", "migrate"])
async def test_missing_database_is_reported_with_its_setting(run_command, database_url, command):
    missing_url = replace_database_name(database_url, "halba_test_missing")

    result = await run_command(command, DATABASE_URL=missing_url)

    assert (result.exit_code, "DATABASE_URL" in result.stderr) == (1, True)
