"""Routes for the preview's panel and the end-to-end tests."""

from fastapi import APIRouter

from dev.server.stand_ins import FakeMailSender
from dev.server.town.routing import find_route
from dev.server.town.sites import DEPOT, SHIPPERS


def create_dev_router(mail_sender: FakeMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/route")
    def get_round_trip() -> list[dict[str, float]]:
        waypoints = [*find_route(DEPOT, SHIPPERS[1]), *find_route(SHIPPERS[1], DEPOT)]
        return [{"lat": waypoint.lat, "lon": waypoint.lon} for waypoint in [waypoints[-1], *waypoints]]

    @router.get("/mail")
    def list_sent_mail(to: str) -> list[dict[str, str]]:
        messages = [message for message in mail_sender.messages if message["To"] == to]
        return [{"subject": message["Subject"], "body": message.get_content()} for message in messages]

    return router
