import pytest

from tests.factories import update_record
from tests.media.photos import create_photo
from tests.phone import expect_rejection, format_local_time, generate_id


async def attach_photo(phone, inspection_id, photo_key):
    await phone.send_operation(
        "inspection.attachPhoto",
        inspectionId=inspection_id,
        itemId=phone.inspection_item.id,
        photoKey=photo_key,
    )


@pytest.fixture
async def ng_inspection_id(phone):
    return await phone.save_inspection(result="ng", note="Below the minimum")


@pytest.mark.parametrize(("result", "expected_all_ok"), [("ok", True), ("na", True), ("ng", False)])
async def test_all_ok_means_no_ng_result(phone, manager_client, result, expected_all_ok):
    await phone.save_inspection(result=result, note="Checked")

    [inspection] = (await manager_client.get("/inspections")).json()["items"]
    assert inspection["allOk"] is expected_all_ok


async def test_ng_result_requires_a_note(phone):
    with expect_rejection("validation_error"):
        await phone.save_inspection(result="ng", note=" ")


@pytest.mark.parametrize("result_count", [0, 2])
async def test_empty_or_repeated_results_are_rejected(phone, result_count):
    results = [{"itemId": phone.inspection_item.id, "label": "Brakes", "result": "ok"}] * result_count
    fields = {"id": generate_id(), "vehicleId": phone.vehicle.id, "at": format_local_time("06:00")}

    with expect_rejection("validation_error"):
        await phone.send_operation("inspection.create", results=results, **fields)


async def test_item_of_another_company_is_rejected(phone, other_company_phone):
    with expect_rejection("not_found"):
        await phone.save_inspection(itemId=other_company_phone.inspection_item.id)


async def test_item_renamed_and_archived_while_offline_keeps_the_label_that_the_driver_saw(
    session, phone, inspection_item, manager_client
):
    await update_record(session, inspection_item, label="Renamed", archived=True)

    await phone.save_inspection(label="Brake fluid level")

    [inspection] = (await manager_client.get("/inspections")).json()["items"]
    assert inspection["results"][0]["label"] == "Brake fluid level"


async def test_ng_result_mails_the_manager(phone, manager, deliver_mail):
    await phone.save_inspection(result="ok")

    await phone.save_inspection(result="ng", note="Below the minimum")

    assert [message["To"] for message in await deliver_mail()] == [manager.user.email]


async def test_attached_photo_reaches_a_new_revision_of_the_report(client, driver, phone, ng_inspection_id):
    await phone.start_shift(inspectionId=ng_inspection_id)
    revision = (await phone.fetch_report())["revision"]
    photo_key = await create_photo(client, driver)

    await attach_photo(phone, ng_inspection_id, photo_key)

    report = await phone.fetch_report()
    assert report["inspection"]["results"][0]["photoKey"] == photo_key
    assert report["revision"] > revision


async def test_attached_photo_shows_on_the_defect(client, driver, phone, ng_inspection_id, manager_client):
    photo_key = await create_photo(client, driver)

    await attach_photo(phone, ng_inspection_id, photo_key)

    [defect] = (await manager_client.get("/defects")).json()["items"]
    assert defect["occurrences"][0]["photoKey"] == photo_key


async def test_attached_photo_cannot_be_replaced(client, driver, phone, ng_inspection_id):
    await attach_photo(phone, ng_inspection_id, await create_photo(client, driver))
    second_photo_key = await create_photo(client, driver, size=(10, 10))

    with expect_rejection("id_conflict"):
        await attach_photo(phone, ng_inspection_id, second_photo_key)


async def test_photo_of_another_company_cannot_be_attached(client, other_manager, phone, ng_inspection_id):
    photo_key = await create_photo(client, other_manager)

    with expect_rejection("photo_not_found"):
        await attach_photo(phone, ng_inspection_id, photo_key)


async def test_new_inspection_cannot_name_a_photo_of_another_company(client, other_manager, phone):
    photo_key = await create_photo(client, other_manager)

    with expect_rejection("photo_not_found"):
        await phone.save_inspection(result="ng", note="Low", photoKey=photo_key)


async def test_photo_cannot_be_attached_by_another_driver(
    client, other_driver, other_driver_phone, ng_inspection_id
):
    photo_key = await create_photo(client, other_driver)

    with expect_rejection("forbidden"):
        await attach_photo(other_driver_phone, ng_inspection_id, photo_key)


async def test_list_holds_only_the_inspections_of_the_company(phone, other_company_phone, manager_client):
    inspection_id = await phone.save_inspection()
    await other_company_phone.save_inspection()

    inspections = (await manager_client.get("/inspections")).json()["items"]

    assert [inspection["id"] for inspection in inspections] == [inspection_id]
