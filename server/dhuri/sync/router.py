from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from sse_starlette import EventSourceResponse

from dhuri.core.access import Reader, allow_member_read
from dhuri.core.authentication import DecodedClaims, read_token_claims
from dhuri.core.request_headers import BEARER_SCHEME
from dhuri.core.runtime import CurrentRuntime
from dhuri.sync import batches, events, pull, replay
from dhuri.sync.schemas import (
    BatchResult,
    OperationBatch,
    OperationResult,
    PendingOp,
    SyncPage,
    SyncQuery,
)

router = APIRouter(tags=["Sync"])

MemberReader = Annotated[Reader, allow_member_read()]

TOKEN_DEPENDENCIES = [Depends(BEARER_SCHEME), Depends(read_token_claims)]
# The scope "function" ends before the response is sent, so a slow download is not counted.
PULL_DEPENDENCIES = [Depends(events.count_active_pull, scope="function")]


@router.post("/ops", response_model=OperationResult, dependencies=TOKEN_DEPENDENCIES)
async def replay_operation(body: PendingOp, runtime: CurrentRuntime) -> Response:
    """Run a company write route at most once. That route checks `X-Company-Id` and permission."""
    return replay.replay_operation(runtime.domains, body)


@router.post("/ops/batch", dependencies=TOKEN_DEPENDENCIES)
async def replay_batch(
    body: OperationBatch, request: Request, runtime: CurrentRuntime
) -> BatchResult:
    """Run each operation in order, as `POST /ops` does, until one fails or 2 s have passed."""
    return await batches.replay_batch(request, runtime.domains, body.operations)


@router.get("/sync", response_model=SyncPage, dependencies=PULL_DEPENDENCIES)
def pull_changes(reader: MemberReader, query: Annotated[SyncQuery, Query()]) -> Response:
    """Return the changes after the cursor `since`. Without it, start a full pull."""
    return reader.run_query(pull.pull_changes, query)


@router.get("/events", response_class=EventSourceResponse)
async def stream_events(reader: MemberReader, claims: DecodedClaims) -> EventSourceResponse:
    """Stream `{revision}` as server-sent events. A device pulls when it is behind."""
    engine, company_id = reader.runtime.engine, reader.caller.company_id
    return EventSourceResponse(events.stream_revisions(engine, company_id, claims.session_id))
