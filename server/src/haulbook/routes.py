from haulbook.accounts.router import router as accounts_router
from haulbook.audit.router import router as audit_router
from haulbook.auth.router import router as auth_router
from haulbook.companies.router import router as companies_router
from haulbook.defects.router import router as defects_router
from haulbook.exports.router import router as exports_router
from haulbook.geocoding.router import router as geocoding_router
from haulbook.health.router import router as health_router
from haulbook.inspection_items.router import router as inspection_items_router
from haulbook.inspections.router import router as inspections_router
from haulbook.live.router import router as live_router
from haulbook.media.router import router as media_router
from haulbook.members.router import router as members_router
from haulbook.reports.router import router as reports_router
from haulbook.roll_calls.router import router as roll_calls_router
from haulbook.summaries.router import router as summaries_router
from haulbook.sync.router import router as sync_router
from haulbook.tiles.router import router as tiles_router
from haulbook.vehicles.router import router as vehicles_router

# Routers are matched in order, so the two that every truck calls every minute come first.
ROUTERS = [
    sync_router,
    live_router,
    auth_router,
    accounts_router,
    companies_router,
    members_router,
    vehicles_router,
    inspection_items_router,
    reports_router,
    roll_calls_router,
    inspections_router,
    defects_router,
    summaries_router,
    audit_router,
    exports_router,
    media_router,
    geocoding_router,
    tiles_router,
    health_router,
]
