"""How a demo shift differs from an uneventful one, and which past shifts do."""

from dataclasses import dataclass, field

from dev.server.demo.api_client import JsonObject
from dev.server.demo.company import AYA, DAIKI, EMI, HIRO, KEN, SHUN, Driver


@dataclass(frozen=True)
class NgResult:
    label: str
    note: str
    photo_key: str | None = None
    repair_note: str | None = None


@dataclass(frozen=True)
class Scenario:
    delivery_count: int | None = None
    handling_minutes: tuple[int, int] = (25, 55)
    pre_duty_answers: JsonObject = field(default_factory=dict)
    post_duty_answers: JsonObject = field(default_factory=dict)
    ng_result: NgResult | None = None
    incident_note: str | None = None
    odometer_gap_km: int = 0
    has_retest: bool = False
    has_long_wait: bool = False
    has_wrong_tap: bool = False
    has_corrected_break: bool = False
    has_manual_close: bool = False
    is_location_denied: bool = False

    @property
    def is_routine(self) -> bool:
        """True when both checks are clear and no record is changed afterwards."""
        has_finding = self.pre_duty_answers or self.ng_result or self.has_retest or self.is_location_denied
        return not (has_finding or self.has_wrong_tap or self.has_corrected_break or self.has_manual_close)


def build_past_scenarios(tyre_photo_key: str) -> dict[tuple[Driver, int], Scenario]:
    """The key's index counts back through the driver's finished shifts: 0 is the latest."""
    tyre_label = "Tyre cracks and damage"
    return {
        (KEN, 0): Scenario(delivery_count=4, has_long_wait=True, has_wrong_tap=True),
        (KEN, 1): Scenario(has_corrected_break=True),
        (KEN, 3): Scenario(
            ng_result=NgResult(
                "Brake pedal travel and effect",
                "The pedal feels soft and travels too far.",
                repair_note="Bled the brake lines and replaced the front pads.",
            )
        ),
        (KEN, 14): Scenario(has_long_wait=True),
        (AYA, 0): Scenario(
            incident_note="Touched a gate post with the left mirror. Nobody was hurt.",
            post_duty_answers={"handoverNote": "The left mirror cover is scratched."},
        ),
        (AYA, 2): Scenario(odometer_gap_km=38),
        (AYA, 9): Scenario(
            pre_duty_answers={
                "health": "unwell",
                "symptoms": "Slight headache, no fever",
                "instructions": "Call in at noon, and stop if it gets worse.",
            }
        ),
        (DAIKI, 0): Scenario(
            ng_result=NgResult(tyre_label, "The crack has not grown.", tyre_photo_key),
            post_duty_answers={
                "method": "phone",
                "dutyReport": "One lane closed on the Bayshore Expressway.",
            },
        ),
        (DAIKI, 1): Scenario(
            ng_result=NgResult(tyre_label, "3 cm crack in the rear left sidewall.", tyre_photo_key)
        ),
        (HIRO, 0): Scenario(delivery_count=8, handling_minutes=(45, 55)),
        (HIRO, 1): Scenario(has_retest=True),
        (EMI, 0): Scenario(has_manual_close=True),
        (SHUN, 1): Scenario(has_long_wait=True),
    }
