import asyncio
import os
import signal
import socket
import sys
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

SERVE_COMMAND = [sys.executable, "-m", "haulbook", "serve"]
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(is_satisfied):
    """Poll the async `is_satisfied`, for state in another process."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings):
    values = settings.model_dump() | {"secret_key": settings.secret_key.get_secret_value()}
    return {name.upper(): "" if value is None else str(value) for name, value in values.items()}


class ServerProcess:
    """Runs `haulbook serve` for the duration of an `async with` block."""

    def __init__(self, settings, *, worker_count=1):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.client = httpx.AsyncClient(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
        self._command = [*SERVE_COMMAND, f"--port={port}", f"--workers={worker_count}"]
        self._environment = os.environ | build_environment(settings)
        self._log_directory = TemporaryDirectory()
        self._log_path = Path(self._log_directory.name, "server.log")

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *exception_info):
        await self.kill()
        await self.client.aclose()
        # pytest shows this output for a failed test.
        print(self.read_log())
        self._log_directory.cleanup()

    async def start(self):
        with self._log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self._command, env=self._environment, stderr=log_file, start_new_session=True
            )
        try:
            await wait_until(self._is_healthy)
        except TimeoutError:
            await self.kill()
            raise

    async def kill(self):
        """Send SIGKILL to the server and its workers."""
        if self._process.returncode is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            await self._process.wait()

    def read_log(self):
        return self._log_path.read_text()

    async def _is_healthy(self):
        assert self._process.returncode is None, self.read_log()
        with suppress(httpx.TransportError):
            return (await self.client.get("/health")).is_success
        return False
