from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.companies.entities import ROLES
from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.users import roles
from dhuri.users.permissions import ROLE_MANAGE
from dhuri.users.schemas import PermissionPage, RoleCreate, RoleUpdate

router = APIRouter(tags=["Users"])

RoleReader = Annotated[Reader, allow_view(ROLES)]
RoleWriter = Annotated[Writer, allow_write(ROLE_MANAGE)]


@router.get("/permissions", response_model=PermissionPage)
def list_permissions(reader: RoleReader) -> Response:
    return reader.run_query(roles.list_permissions)


@router.get("/roles", response_model=ROLES.page_schema)
def list_roles(query: Annotated[PageQuery, Query()], reader: RoleReader) -> Response:
    return reader.run_query(list_page, ROLES, query)


@router.get("/roles/{role_id}", response_model=ROLES.read_schema)
def get_role(role_id: UUID, reader: RoleReader) -> Response:
    return reader.run_query(get_record, ROLES, role_id)


@router.post("/roles", status_code=201, response_model=ROLES.read_schema)
def create_role(body: RoleCreate, writer: RoleWriter) -> Response:
    return writer.run_service(roles.create_role, body)


@router.patch("/roles/{role_id}", response_model=ROLES.read_schema)
def update_role(role_id: UUID, body: RoleUpdate, writer: RoleWriter) -> Response:
    return writer.run_service(roles.update_role, role_id, body)


@router.delete("/roles/{role_id}", response_model=DeletedRecord)
def delete_role(role_id: UUID, writer: RoleWriter) -> Response:
    return writer.run_service(roles.delete_role, role_id)
