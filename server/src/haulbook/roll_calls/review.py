"""A manager's review and confirmation of roll-calls."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from haulbook.auth.access import require_same_company
from haulbook.clock import get_current_time
from haulbook.domain.alcohol_block import RollCallType
from haulbook.errors import ApiError, ErrorCode
from haulbook.live import notifications as live
from haulbook.members.models import Member
from haulbook.members.queries import count_active_managers
from haulbook.roll_calls.models import NEEDS_REVIEW, RollCall, RollCallConfirmation, RollCallReview
from haulbook.roll_calls.schemas import ReviewRequest
from haulbook.shifts.changes import increment_revisions
from haulbook.shifts.models import Shift
from haulbook.shifts.queries import lock_drivers


async def count_unreviewed_roll_calls(session: AsyncSession, company_id: UUID) -> int:
    statement = select(func.count()).where(RollCall.company_id == company_id, NEEDS_REVIEW)
    return (await session.exec(statement)).one()


async def _lock_for_change(
    session: AsyncSession, manager: Member, roll_call_ids: Sequence[UUID]
) -> Sequence[RollCall]:
    """Lock the roll-calls' drivers, and increment the revisions of the reports that show them."""
    statement = select(RollCall).where(col(RollCall.id).in_(roll_call_ids)).order_by(col(RollCall.at))
    roll_calls = (await session.exec(statement)).all()
    for roll_call in roll_calls:
        require_same_company(manager, roll_call.company_id)
    if missing_ids := set(roll_call_ids) - {roll_call.id for roll_call in roll_calls}:
        raise ApiError(ErrorCode.NOT_FOUND, f"roll_call_id={min(missing_ids)} does not exist")

    await lock_drivers(session, [roll_call.driver_id for roll_call in roll_calls])
    shift_ids = [roll_call.shift_id for roll_call in roll_calls if roll_call.shift_id]
    await increment_revisions(
        session, or_(col(Shift.id).in_(shift_ids), col(Shift.pre_roll_call_id).in_(roll_call_ids))
    )
    # Another manager can have changed them while this transaction waited for the locks.
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def _require_retest_permission(session: AsyncSession, manager: Member, roll_call: RollCall) -> None:
    if roll_call.type != RollCallType.PRE or roll_call.alcohol_mg_l == 0:
        raise ApiError(
            ErrorCode.VALIDATION_ERROR, f"roll_call_id={roll_call.id} is not a positive pre-duty reading"
        )
    if roll_call.driver_id == manager.id and await count_active_managers(session, manager.company_id) > 1:
        raise ApiError(
            ErrorCode.SELF_RETEST_FORBIDDEN, f"another manager must review roll_call_id={roll_call.id}"
        )


async def review_roll_call(
    session: AsyncSession, manager: Member, roll_call_id: UUID, request: ReviewRequest
) -> RollCall:
    """A review is final, except that a later one can allow the re-test. The earlier note is kept."""
    [roll_call] = await _lock_for_change(session, manager, [roll_call_id])
    earlier_review = roll_call.review
    if earlier_review and (earlier_review.retest_allowed or not request.retest_allowed):
        raise ApiError(ErrorCode.ALREADY_REVIEWED, f"roll_call_id={roll_call.id} is already reviewed")
    if request.retest_allowed:
        await _require_retest_permission(session, manager, roll_call)

    note = request.note
    if earlier_review and earlier_review.note:
        note = f"{note}\n({earlier_review.reviewed_by_name}: {earlier_review.note})"
    roll_call.review = RollCallReview(
        reviewed_at=get_current_time(),
        reviewed_by_name=manager.display_name,
        note=note,
        retest_allowed=request.retest_allowed,
    )
    live.notify_driver_changed(session, company_id=roll_call.company_id, driver_id=roll_call.driver_id)
    return roll_call


async def confirm_roll_calls(
    session: AsyncSession, manager: Member, roll_call_ids: Sequence[UUID]
) -> Sequence[RollCall]:
    roll_calls = await _lock_for_change(session, manager, roll_call_ids)
    confirmation = RollCallConfirmation(
        confirmed_at=get_current_time(), confirmed_by_name=manager.display_name
    )
    for roll_call in roll_calls:
        roll_call.confirmation = roll_call.confirmation or confirmation
    return roll_calls
