import pytest

from haulbook.inspection_items.models import InspectionItem
from tests.factories import create_inspection_item
from tests.responses import get_error


@pytest.fixture
async def items(session, company):
    return [
        await create_inspection_item(session, company, label=label, order=index)
        for index, label in enumerate(["Brakes", "Tyres", "Lamps"])
    ]


async def list_labels(client, actor):
    response = await client.get("/inspection-items", headers=actor.auth_headers)
    return [item["label"] for item in response.json() if not item["archived"]]


async def post_item(client, manager, label):
    return await client.post("/inspection-items", json={"label": label}, headers=manager.auth_headers)


async def patch_item(client, manager, item, **changes):
    return await client.patch(f"/inspection-items/{item.id}", json=changes, headers=manager.auth_headers)


async def put_order(client, manager, items):
    body = {"itemIds": [str(item.id) for item in items]}
    return await client.put("/inspection-items/order", json=body, headers=manager.auth_headers)


@pytest.mark.usefixtures("items")
async def test_new_item_comes_last(client, manager):
    await post_item(client, manager, "Cargo straps")

    assert await list_labels(client, manager) == ["Brakes", "Tyres", "Lamps", "Cargo straps"]


async def test_renamed_item_keeps_its_position(client, manager, items):
    await patch_item(client, manager, items[1], label="Tread")

    assert await list_labels(client, manager) == ["Brakes", "Tread", "Lamps"]


async def test_item_can_be_archived(client, manager, items):
    await patch_item(client, manager, items[1], archived=True)

    assert await list_labels(client, manager) == ["Brakes", "Lamps"]


async def test_last_active_item_cannot_be_archived(client, manager, inspection_item):
    response = await patch_item(client, manager, inspection_item, archived=True)

    assert get_error(response) == (409, "last_inspection_item")


async def test_checklist_holds_at_most_200_active_items(client, session, company, manager):
    session.add_all(InspectionItem(company_id=company.id, label="Item", order=index) for index in range(199))
    await session.commit()

    assert (await post_item(client, manager, "Item 200")).status_code == 201
    assert get_error(await post_item(client, manager, "Item 201")) == (409, "too_many_inspection_items")


async def test_reorder_stores_the_given_order(client, manager, items):
    await put_order(client, manager, reversed(items))

    assert await list_labels(client, manager) == ["Lamps", "Tyres", "Brakes"]


async def test_reorder_moves_omitted_items_to_the_end(client, manager, items):
    await put_order(client, manager, [items[2]])

    assert await list_labels(client, manager) == ["Lamps", "Brakes", "Tyres"]
