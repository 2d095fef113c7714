import pytest

from haulbook.clock import get_current_time
from haulbook.companies.models import Language
from haulbook.mail.alerts import format_alcohol_reading
from haulbook.members.models import Role
from tests.factories import create_actor, create_inspection_item, update_record
from tests.phone import generate_id, get_local_time

pytestmark = pytest.mark.usefixtures("manager")


@pytest.fixture
def send_alcohol_alert(phone, deliver_mail):
    async def send_alcohol_alert(**overrides):
        await phone.save_roll_call(alcoholMgL=0.1, **overrides)
        return await deliver_mail()

    return send_alcohol_alert


@pytest.mark.usefixtures("driver", "other_manager")
async def test_alert_goes_only_to_the_active_managers(session, company, manager, send_alcohol_alert):
    second_manager = await create_actor(session, company, role=Role.MANAGER)
    await create_actor(session, company, role=Role.MANAGER, deactivated_at=get_current_time())

    messages = await send_alcohol_alert()

    assert {message["To"] for message in messages} == {manager.user.email, second_manager.user.email}


@pytest.mark.parametrize(
    ("language", "roll_call_type", "expected_subject"),
    [
        (Language.EN, "pre", "Alcohol detected before duty: Ken Sato"),
        (Language.EN, "post", "Alcohol detected after duty: Ken Sato"),
        (Language.JA, "pre", "【Haulbook】業務前点呼でアルコール検知：Ken Sato"),
        (Language.JA, "post", "【Haulbook】業務後点呼でアルコール検知：Ken Sato"),
    ],
)
async def test_alcohol_alert_names_the_roll_call_in_the_company_language(
    session, company, send_alcohol_alert, language, roll_call_type, expected_subject
):
    await update_record(session, company, language=language)

    [message] = await send_alcohol_alert(type=roll_call_type)

    assert message["Subject"] == expected_subject


async def test_alert_gives_the_time_in_the_company_time_zone(send_alcohol_alert):
    [message] = await send_alcohol_alert(at="06:05")

    assert "2025-06-10 06:05" in message.get_content()


async def test_name_with_a_line_break_stays_in_the_subject(session, driver, send_alcohol_alert):
    await update_record(session, driver.member, display_name="Ken\r\nBcc: {time}")

    [message] = await send_alcohol_alert()

    assert message["Subject"] == "Alcohol detected before duty: Ken Bcc: {time}"


async def test_name_is_not_decoded_as_an_encoded_word(session, driver, send_alcohol_alert):
    await update_record(session, driver.member, display_name="=?utf-8?q?Ken=0ASato?=")

    [message] = await send_alcohol_alert()

    assert "Ken=0ASato" in message["Subject"]


@pytest.mark.parametrize("language", Language)
async def test_ng_alert_lists_each_item_with_its_note(session, company, phone, deliver_mail, language):
    await update_record(session, company, language=language)
    second_item = await create_inspection_item(session, company)
    results = [
        {"itemId": phone.inspection_item.id, "label": "Brakes", "result": "ng", "note": "Soft"},
        {"itemId": second_item.id, "label": "Lamps", "result": "ng", "note": "Out"},
    ]
    fields = {"id": generate_id(), "vehicleId": phone.vehicle.id, "at": get_local_time("06:00")}

    await phone.send_operation("inspection.create", results=results, **fields)

    [message] = await deliver_mail()
    assert "- Brakes: Soft\n- Lamps: Out" in message.get_content()


@pytest.mark.parametrize(("reading", "expected"), [(0.1, "0.10"), (0.125, "0.125"), (0.0001, "0.001")])
def test_positive_reading_is_never_written_as_zero(reading, expected):
    assert format_alcohol_reading(reading) == expected
