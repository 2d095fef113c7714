import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_vehicle
from tests.responses import get_error

PLATE = "品川 100 あ 12-34"


async def post_vehicle(client, manager, plate=PLATE, **fields):
    return await client.post("/vehicles", json={"plate": plate, **fields}, headers=manager.auth_headers)


async def patch_vehicle(client, manager, vehicle_id, **changes):
    return await client.patch(f"/vehicles/{vehicle_id}", json=changes, headers=manager.auth_headers)


async def list_vehicles(client, actor):
    return (await client.get("/vehicles", headers=actor.auth_headers)).json()


async def test_driver_sees_a_created_vehicle(client, company, manager, driver):
    response = await post_vehicle(client, manager, name="Hino Ranger")

    assert await list_vehicles(client, driver) == [
        {
            "id": response.json()["id"],
            "companyId": str(company.id),
            "plate": PLATE,
            "name": "Hino Ranger",
            "archived": False,
            "inUse": False,
            "lastOdometerKm": None,
        }
    ]


async def test_vehicle_is_in_use_during_a_shift(client, manager, phone):
    await phone.start_shift()

    [vehicle] = await list_vehicles(client, manager)
    assert vehicle["inUse"] is True


async def test_blank_plate_is_refused(client, manager):
    assert get_error(await post_vehicle(client, manager, " 　")) == (422, "validation_error")


@pytest.mark.parametrize("typed_plate", [PLATE, "品川100あ1234", "品川　１００　あ　１２ー３４"])
async def test_duplicate_plate_is_refused_however_it_is_typed(client, manager, typed_plate):
    await post_vehicle(client, manager)

    assert get_error(await post_vehicle(client, manager, typed_plate)) == (409, "duplicate_plate")


async def test_plate_of_an_archived_vehicle_is_a_duplicate(client, session, company, manager):
    await create_vehicle(session, company, plate=PLATE, archived=True)

    assert get_error(await post_vehicle(client, manager)) == (409, "duplicate_plate")


async def test_concurrent_requests_create_one_vehicle(client, manager):
    await asyncio.gather(post_vehicle(client, manager), post_vehicle(client, manager))

    assert len(await list_vehicles(client, manager)) == 1


async def test_another_company_may_use_the_same_plate(client, manager, other_manager):
    await post_vehicle(client, manager)

    assert (await post_vehicle(client, other_manager)).status_code == 201


async def test_edit_refuses_the_plate_of_another_vehicle(client, manager, vehicle):
    await post_vehicle(client, manager)

    response = await patch_vehicle(client, manager, vehicle.id, plate=PLATE)

    assert get_error(response) == (409, "duplicate_plate")


async def test_edit_accepts_the_unchanged_plate(client, manager, vehicle):
    response = await patch_vehicle(client, manager, vehicle.id, plate=vehicle.plate, name="Fuso Canter")

    assert response.json()["name"] == "Fuso Canter"


@pytest.mark.parametrize("archived", [True, False])
async def test_edit_archives_or_restores(client, session, company, manager, archived):
    vehicle = await create_vehicle(session, company, archived=not archived)

    await patch_vehicle(client, manager, vehicle.id, archived=archived)

    [listed_vehicle] = await list_vehicles(client, manager)
    assert listed_vehicle["archived"] is archived


async def test_edit_of_an_unknown_vehicle_is_not_found(client, manager):
    assert get_error(await patch_vehicle(client, manager, uuid4())) == (404, "vehicle_not_found")
