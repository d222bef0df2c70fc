import asyncio

import pytest
from typer.testing import CliRunner

from halba.cli import cli


@pytest.fixture
def run_command(app, database_url, tmp_path):
    """Run `halba` with valid settings. A keyword replaces a setting, and None removes it."""
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "SMTP_URL": "smtp://127.0.0.1:1025",
        "MAIL_FROM": "halba@example.com",
        "UPLOAD_DIRECTORY": str(tmp_path),
    }

    async def run(*arguments, **overrides):
        # A command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=environment | overrides, catch_exceptions=False
        )

    return run
