import httpx
import pytest

from tests.factories import create_inspection_item, create_vehicle
from tests.phone import Phone, get_local_time


@pytest.fixture
def clock_at_noon(time_machine):
    """Freezes the clock on the day that `Phone` records by default."""
    time_machine.move_to(get_local_time("12:00").timestamp(), tick=False)


@pytest.fixture
def phone(client, driver, vehicle, inspection_item):
    return Phone(client, driver, vehicle, inspection_item)


@pytest.fixture
async def on_duty_phone(phone):
    """`phone`, with a shift that started at 06:00."""
    await phone.start_shift("06:00")
    return phone


@pytest.fixture
async def other_driver_phone(client, session, company, other_driver, inspection_item):
    """A second driver of `company`, with a second vehicle."""
    return Phone(client, other_driver, await create_vehicle(session, company), inspection_item)


@pytest.fixture
async def other_company_phone(client, session, other_company, other_manager):
    vehicle = await create_vehicle(session, other_company)
    return Phone(client, other_manager, vehicle, await create_inspection_item(session, other_company))


@pytest.fixture
async def manager_client(app, manager):
    """A client that is signed in as `manager`."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://localhost", headers=manager.auth_headers
    ) as client:
        yield client
