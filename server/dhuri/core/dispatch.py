"""Finds a request's route by its first path segment. One router would test hundreds in turn."""

from collections import defaultdict
from collections.abc import Iterable

from starlette.routing import Route, Router
from starlette.types import Receive, Scope, Send


class SegmentDispatcher:
    """The first segment of each route's path must be a literal."""

    def __init__(self, routes: Iterable[Route]) -> None:
        self.empty_router = Router()
        self.routers: dict[str, Router] = defaultdict(Router)
        for route in routes:
            self.routers[get_first_segment(route.path)].routes.append(route)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        segment = get_first_segment(scope["path"].removeprefix(scope.get("root_path", "")))
        await self.routers.get(segment, self.empty_router)(scope, receive, send)


def get_first_segment(path: str) -> str:
    return path.removeprefix("/").partition("/")[0]
