import pytest

from haulbook.auth.tokens import TOKEN_LIFETIME
from haulbook.clock import get_current_time
from haulbook.companies.service import deactivate_company
from haulbook.live import connection
from haulbook.members.models import Role
from tests.factories import create_actor
from tests.live.support import connect_socket, open_socket, put_position, receive_close_code, receive_message


async def test_invalid_token_closes_with_4401(server_url):
    async with open_socket(server_url, "not-a-token") as socket:
        assert await receive_close_code(socket) == 4401


async def test_driver_token_closes_with_4403(server_url, driver):
    async with open_socket(server_url, driver.token) as socket:
        assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize("first_message", ["hello", "{}", b"\x00"])
async def test_malformed_credentials_close_with_4401(server_url, first_message):
    async with connect_socket(server_url) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 4401


async def test_missing_credentials_close_with_4401(server_url, monkeypatch):
    monkeypatch.setattr(connection, "CREDENTIALS_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(server_url) as socket:
        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(client, socket, manager):
    await client.post("/auth/sign-out", headers=manager.auth_headers)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("change", [{"role": "driver"}, {"active": False}])
async def test_demotion_or_deactivation_closes_the_socket(client, session, socket, company, manager, change):
    second_manager = await create_actor(session, company, role=Role.MANAGER)

    await client.patch(f"/members/{manager.member.id}", json=change, headers=second_manager.auth_headers)

    assert await receive_close_code(socket) == 4403


async def test_company_deactivation_closes_the_socket(app, socket, company):
    async with app.state.session_factory.begin() as session:
        await deactivate_company(session, company.id)

    assert await receive_close_code(socket) == 4403


async def test_token_expiry_closes_the_socket(server_url, manager, time_machine, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(server_url, manager.token) as socket:
        await receive_message(socket, "snapshot")
        time_machine.move_to(get_current_time() + TOKEN_LIFETIME)

        assert await receive_close_code(socket) == 4401


async def test_sign_out_of_another_user_keeps_the_socket_open(client, socket, on_duty_phone, other_driver):
    await client.post("/auth/sign-out", headers=other_driver.auth_headers)
    await put_position(on_duty_phone)

    assert (await receive_message(socket))["type"] == "position"
