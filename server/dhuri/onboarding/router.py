from fastapi import APIRouter

from dhuri.companies.entities import COMPANIES
from dhuri.core.authentication import SignedInClaims
from dhuri.core.request_headers import DeviceId
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.tables import Record
from dhuri.onboarding import company_setup
from dhuri.onboarding.schemas import CompanyCreate

router = APIRouter(tags=["Company"])


@router.post("/companies", status_code=201, response_model=COMPANIES.read_schema)
def create_company(
    body: CompanyCreate, claims: SignedInClaims, runtime: CurrentRuntime, device_id: DeviceId = ""
) -> Record:
    return company_setup.create_company(runtime, claims.auth_subject, body, device_id)
