from haulbook.accounts.router import router as accounts_router
from haulbook.auth.router import router as auth_router
from haulbook.companies.router import router as companies_router
from haulbook.geocoding.router import router as geocoding_router
from haulbook.health.router import router as health_router
from haulbook.inspection_items.router import router as inspection_items_router
from haulbook.live.router import router as live_router
from haulbook.media.router import router as media_router
from haulbook.members.router import router as members_router
from haulbook.tiles.router import router as tiles_router
from haulbook.vehicles.router import router as vehicles_router

ROUTERS = [
    auth_router,
    accounts_router,
    companies_router,
    members_router,
    vehicles_router,
    inspection_items_router,
    media_router,
    geocoding_router,
    tiles_router,
    live_router,
    health_router,
]
