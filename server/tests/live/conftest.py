import asyncio
from socket import create_server

import pytest
import uvicorn

from tests.live.support import open_socket, receive_message


@pytest.fixture
def fetch_live_drivers(client, manager):
    async def fetch_live_drivers():
        response = await client.get("/live", headers=manager.auth_headers)
        return {driver["displayName"]: driver for driver in response.raise_for_status().json()["drivers"]}

    return fetch_live_drivers


@pytest.fixture
def fetch_live_driver(fetch_live_drivers, driver):
    async def fetch_live_driver():
        return (await fetch_live_drivers())[driver.member.display_name]

    return fetch_live_driver


@pytest.fixture
async def server_url(app, company):
    """Serves `app` on a loopback port with its live updates running, but no scheduled job."""
    hub = app.state.live_hub
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    async with hub.run_in_background():
        # The hub requests a snapshot once its listener is connected.
        with hub.subscribe(company.id) as queue:
            await queue.get()
        with create_server(("127.0.0.1", 0)) as listener:
            server_task = asyncio.create_task(server.serve([listener]))
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
            server.should_exit = True
            await server_task


@pytest.fixture
async def socket(on_duty_phone, server_url, manager):
    """The manager's socket, after the snapshot that shows the shift of `on_duty_phone`."""
    async with open_socket(server_url, manager.token) as socket:
        await receive_message(socket, "snapshot")
        yield socket
