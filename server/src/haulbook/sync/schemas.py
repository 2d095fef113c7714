from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainValidator

from haulbook.defects.schemas import DefectResponse
from haulbook.domain.shift_totals import ShiftState
from haulbook.errors import ErrorCode
from haulbook.inspection_items.schemas import InspectionItemResponse
from haulbook.inspections.schemas import InspectionResponse
from haulbook.roll_calls.schemas import RollCallResponse
from haulbook.schemas import ApiSchema
from haulbook.sync.items import InvalidItem, SyncItem, parse_item
from haulbook.vehicles.schemas import VehicleResponse

MAX_BATCH_ITEM_COUNT = 200

BatchItem = Annotated[SyncItem | InvalidItem, PlainValidator(parse_item, json_schema_input_type=SyncItem)]


class SyncBatchRequest(ApiSchema):
    items: list[BatchItem] = Field(max_length=MAX_BATCH_ITEM_COUNT)


class SyncResult(ApiSchema):
    client_id: UUID | None = Field(description="Null when the item has no valid `clientId`.")
    status: int = Field(description="An HTTP status: 200 when the item is stored, now or earlier.")
    code: ErrorCode | None


class SyncBatchResponse(ApiSchema):
    results: list[SyncResult]


class ShiftRevision(ApiSchema):
    id: UUID
    state: ShiftState
    revision: int


class SyncState(ApiSchema):
    vehicles: list[VehicleResponse]
    inspection_items: list[InspectionItemResponse]
    open_defects: list[DefectResponse]
    roll_calls: list[RollCallResponse]
    inspections: list[InspectionResponse]
    shifts: list[ShiftRevision] = Field(description="In order of start time.")
