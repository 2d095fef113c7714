import pytest

from haulbook.logs import RedactingFormatter
from tests.auth.requests import sign_in
from tests.factories import PASSWORD
from tests.phone import Phone, expect_rejection
from tests.server_process import ServerProcess, wait_until


async def test_log_has_request_ids_and_no_private_data(settings, driver, vehicle, inspection_item):
    async with ServerProcess(settings) as server:
        phone = Phone(server.client, driver, vehicle, inspection_item)
        await sign_in(server.client, driver.user.email)
        await phone.save_roll_call(health="unwell", symptoms="Migraine")
        with expect_rejection("validation_error"):
            await phone.save_roll_call(health="Migraine")
        await server.client.get("/geocode/reverse?lat=35.5812&lon=139.7412", headers=driver.auth_headers)
        response = await server.client.get("/tiles/22/3725267/1653024.mvt")
        expected_entry = f"request_id={response.headers['X-Request-ID']} GET /tiles/{{z}}/{{x}}/{{y}}.mvt 404"

        async def is_last_request_logged():
            return expected_entry in server.read_log()

        await wait_until(is_last_request_logged)
        log = server.read_log()

    private_values = [driver.token, driver.user.email, PASSWORD, "Migraine", "35.5812", "/3725267"]
    assert [value for value in private_values if value in log] == []


def parse_latitude(text):
    try:
        return float(text)
    except ValueError as error:
        raise RuntimeError(text) from error


def test_logged_exception_has_types_and_frames_but_no_message():
    text = "35.5812N"
    with pytest.raises(RuntimeError) as raised:
        parse_latitude(text)

    entry = RedactingFormatter().formatException((raised.type, raised.value, raised.tb))

    assert "Caused by builtins.ValueError" in entry
    assert "in parse_latitude" in entry
    assert text not in entry
