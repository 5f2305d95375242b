from dhuri.core.runtime import Domain
from dhuri.users import contact_router, join_router, role_router, user_router

DOMAIN = Domain(
    routers=[user_router.router, role_router.router, join_router.router, contact_router.router]
)
