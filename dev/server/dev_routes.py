"""Routes for the preview's panel and the end-to-end tests."""

from fastapi import APIRouter

from dev.server.demo_config import DEPOT_LAT, DEPOT_LON
from dev.server.stand_ins import FakeMailSender
from dev.server.town.routing import find_route_to_next_site


def create_dev_router(mail_sender: FakeMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/route")
    async def get_route_to_next_site(
        lat: float = DEPOT_LAT, lon: float = DEPOT_LON
    ) -> list[dict[str, float]]:
        waypoints = find_route_to_next_site(lat, lon)
        return [{"lat": lat, "lon": lon}, *({"lat": point.lat, "lon": point.lon} for point in waypoints)]

    @router.get("/mail")
    async def list_sent_mail(to: str) -> list[dict[str, str]]:
        messages = [message for message in mail_sender.messages if message["To"] == to]
        return [{"subject": message["Subject"], "body": message.get_content()} for message in messages]

    return router
