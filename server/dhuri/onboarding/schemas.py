from pydantic import Field

from dhuri.companies.schemas import BranchCreate, FirstLocationCreate
from dhuri.core.dates import get_business_date, get_year_start
from dhuri.core.identifier_types import OptionalGstin, Pincode, StateCode
from dhuri.core.schemas import BusinessDate, CreateModel, Name, Note, ShortText
from dhuri.core.tenancy import ValuationMethod


class CompanyCreate(CreateModel):
    name: Name
    gstin: OptionalGstin = None
    state_code: StateCode
    address: Note = ""
    city: ShortText = ""
    pincode: Pincode = ""
    fy_start: BusinessDate = Field(default_factory=lambda: get_year_start(get_business_date()))
    valuation: ValuationMethod = ValuationMethod.FIFO
    branch: BranchCreate = Field(default_factory=lambda: BranchCreate(name="Main branch"))
    location: FirstLocationCreate = Field(
        default_factory=lambda: FirstLocationCreate(name="Main store")
    )
