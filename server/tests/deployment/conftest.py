"""A real `halba serve` process on the test database."""

import asyncio
import os
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx
import psutil
import pytest

from tests.support.ports import find_free_port

MEMORY_LIMIT_BYTES = 512 * 1024 * 1024
STARTUP_TIMEOUT_SECONDS = 60


@dataclass
class Server:
    url: str
    process: psutil.Popen
    log_path: Path

    def connect(self, client):
        """Return a client of this process with the credentials of the in-process `client`."""
        return httpx.AsyncClient(base_url=self.url, auth=client.auth, timeout=30)

    def stop_and_read_log(self):
        self.process.terminate()
        self.process.wait()
        return self.log_path.read_text()


@pytest.fixture
def clock():
    """The real time, which the other process sees too."""


@pytest.fixture
async def server(app, settings, tmp_path):
    port = find_free_port()
    environment = {
        "DATABASE_URL": str(settings.database_url),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": str(settings.mail_from),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file:
        process = psutil.Popen(
            [Path(sys.executable).with_name("halba"), "serve", "--port", str(port)],
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    server = Server(f"http://127.0.0.1:{port}", process, log_path)
    try:
        await _wait_until_healthy(server.url)
        yield server
    finally:
        if process.poll() is None:
            process.kill()
            process.wait()


@pytest.fixture
def memory_capped_server(server):
    if not hasattr(server.process, "rlimit"):
        pytest.skip("Only Linux can cap the memory of another process")
    server.process.rlimit(psutil.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    return server


async def _wait_until_healthy(url):
    # The transport retries a refused connection, with an exponential backoff.
    transport = httpx.AsyncHTTPTransport(retries=10)
    async with (
        asyncio.timeout(STARTUP_TIMEOUT_SECONDS),
        httpx.AsyncClient(transport=transport) as client,
    ):
        (await client.get(f"{url}/health")).raise_for_status()
