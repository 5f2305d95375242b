from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.companies import branches, locations
from dhuri.companies.entities import BRANCHES, LOCATIONS
from dhuri.companies.permissions import BRANCH_MANAGE
from dhuri.companies.schemas import BranchCreate, BranchUpdate, LocationCreate, LocationUpdate
from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page

router = APIRouter(tags=["Company"])

BranchWriter = Annotated[Writer, allow_write(BRANCH_MANAGE)]


@router.get("/branches", response_model=BRANCHES.page_schema)
def list_branches(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(BRANCHES)]
) -> Response:
    return reader.run_query(list_page, BRANCHES, query)


@router.post("/branches", status_code=201, response_model=BRANCHES.read_schema)
def create_branch(body: BranchCreate, writer: BranchWriter) -> Response:
    return writer.run_service(branches.create_branch, body)


@router.patch("/branches/{branch_id}", response_model=BRANCHES.read_schema)
def update_branch(branch_id: UUID, body: BranchUpdate, writer: BranchWriter) -> Response:
    return writer.run_service(branches.update_branch, branch_id, body)


@router.get("/locations", response_model=LOCATIONS.page_schema)
def list_locations(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(LOCATIONS)]
) -> Response:
    return reader.run_query(list_page, LOCATIONS, query)


@router.post("/locations", status_code=201, response_model=LOCATIONS.read_schema)
def create_location(body: LocationCreate, writer: BranchWriter) -> Response:
    return writer.run_service(locations.create_location, body)


@router.patch("/locations/{location_id}", response_model=LOCATIONS.read_schema)
def update_location(location_id: UUID, body: LocationUpdate, writer: BranchWriter) -> Response:
    return writer.run_service(locations.update_location, location_id, body)
