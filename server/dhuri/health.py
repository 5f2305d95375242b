from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

from dhuri.core.runtime import CurrentRuntime

router = APIRouter(tags=["Server"])


class Health(BaseModel):
    service: Literal["dhuri"] = "dhuri"
    status: Literal["ok"] = "ok"


@router.get("/health")
def check_health(runtime: CurrentRuntime) -> Health:
    """Succeed when the database accepts a connection."""
    with runtime.engine.connect():
        return Health()
