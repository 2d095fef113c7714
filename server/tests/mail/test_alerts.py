from datetime import UTC, datetime

import pytest

from haulbook.companies.models import Language
from haulbook.mail.alerts import format_alcohol_reading, queue_alcohol_alert, queue_ng_alert
from haulbook.members.models import Role
from tests.factories import create_actor, update_record

AT = datetime(2026, 3, 1, 21, 5, tzinfo=UTC)
ALERT_FIELDS = {"driver_name": "Ken Sato", "vehicle_plate": "12-34", "at": AT}


@pytest.fixture
def send_alcohol_alert(session, company, manager, deliver_mail):
    async def send_alcohol_alert(**overrides):
        fields = ALERT_FIELDS | {"alcohol_mg_l": 0.1, "is_pre_duty": True} | overrides
        await queue_alcohol_alert(session, company, **fields)
        await session.commit()
        return await deliver_mail()

    return send_alcohol_alert


@pytest.mark.usefixtures("driver", "other_manager")
async def test_alert_goes_only_to_the_active_managers(session, company, manager, send_alcohol_alert):
    second_manager = await create_actor(session, company, role=Role.MANAGER)
    await create_actor(session, company, role=Role.MANAGER, deactivated_at=AT)

    messages = await send_alcohol_alert()

    assert {message["To"] for message in messages} == {manager.user.email, second_manager.user.email}


@pytest.mark.parametrize(
    ("language", "is_pre_duty", "expected_subject"),
    [
        (Language.EN, True, "Alcohol detected before duty: Ken Sato"),
        (Language.EN, False, "Alcohol detected after duty: Ken Sato"),
        (Language.JA, True, "【Haulbook】業務前点呼でアルコール検知：Ken Sato"),
        (Language.JA, False, "【Haulbook】業務後点呼でアルコール検知：Ken Sato"),
    ],
)
async def test_alcohol_alert_names_the_roll_call_in_the_company_language(
    session, company, send_alcohol_alert, language, is_pre_duty, expected_subject
):
    await update_record(session, company, language=language)

    [message] = await send_alcohol_alert(is_pre_duty=is_pre_duty)

    assert message["Subject"] == expected_subject


async def test_alert_gives_the_time_in_the_company_time_zone(send_alcohol_alert):
    [message] = await send_alcohol_alert()

    assert "2026-03-02 06:05" in message.get_content()


async def test_name_with_a_line_break_stays_in_the_subject(send_alcohol_alert):
    [message] = await send_alcohol_alert(driver_name="Ken\r\nBcc: {time}")

    assert message["Subject"] == "Alcohol detected before duty: Ken Bcc: {time}"


async def test_name_is_not_decoded_as_an_encoded_word(send_alcohol_alert):
    [message] = await send_alcohol_alert(driver_name="=?utf-8?q?Ken=0ASato?=")

    assert "Ken=0ASato" in message["Subject"]


@pytest.mark.parametrize("language", Language)
@pytest.mark.usefixtures("manager")
async def test_ng_alert_lists_each_item_with_its_note(session, company, deliver_mail, language):
    await update_record(session, company, language=language)

    await queue_ng_alert(session, company, **ALERT_FIELDS, ng_items=[("Brakes", "Soft"), ("Lamps", "Out")])
    await session.commit()

    [message] = await deliver_mail()
    assert "- Brakes: Soft\n- Lamps: Out" in message.get_content()


@pytest.mark.parametrize(("reading", "expected"), [(0.1, "0.10"), (0.125, "0.125"), (0.0001, "0.001")])
def test_positive_reading_is_never_written_as_zero(reading, expected):
    assert format_alcohol_reading(reading) == expected
