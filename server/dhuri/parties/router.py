from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.parties import parties
from dhuri.parties.entities import PARTIES
from dhuri.parties.permissions import PARTY_CREATE, PARTY_UPDATE
from dhuri.parties.schemas import PartyCreate, PartyQuery, PartyUpdate

router = APIRouter(prefix="/parties", tags=["Parties"])

PartyReader = Annotated[Reader, allow_view(PARTIES)]


@router.get("", response_model=PARTIES.page_schema)
def list_parties(query: Annotated[PartyQuery, Query()], reader: PartyReader) -> Response:
    return reader.run_query(list_page, PARTIES, query)


@router.get("/{party_id}", response_model=PARTIES.read_schema)
def get_party(party_id: UUID, reader: PartyReader) -> Response:
    return reader.run_query(get_record, PARTIES, party_id)


@router.post("", status_code=201, response_model=PARTIES.read_schema)
def create_party(
    body: PartyCreate, writer: Annotated[Writer, allow_write(PARTY_CREATE)]
) -> Response:
    return writer.run_service(parties.create_party, body)


@router.patch("/{party_id}", response_model=PARTIES.read_schema)
def update_party(
    party_id: UUID, body: PartyUpdate, writer: Annotated[Writer, allow_write(PARTY_UPDATE)]
) -> Response:
    return writer.run_service(parties.update_party, party_id, body)
