from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.payroll import pf_returns, review, runs
from dhuri.payroll.entities import PAYROLL_RUNS, PAYSLIP_ADJUSTMENTS, PAYSLIPS
from dhuri.payroll.permissions import PAYROLL_FINALISE, PAYROLL_PREPARE
from dhuri.payroll.schemas import (
    EcrFile,
    PayrollRunCreate,
    PayslipAdjustmentUpdate,
    PayslipQuery,
    RunFinalisation,
    RunReview,
)

router = APIRouter(tags=["Payroll"])

RunReader = Annotated[Reader, allow_view(PAYROLL_RUNS)]
PayslipReader = Annotated[Reader, allow_view(PAYSLIPS)]
AdjustmentReader = Annotated[Reader, allow_view(PAYSLIP_ADJUSTMENTS)]
DraftWriter = Annotated[Writer, allow_write(PAYROLL_PREPARE)]


@router.get("/payroll-runs", response_model=PAYROLL_RUNS.page_schema)
def list_payroll_runs(query: Annotated[PageQuery, Query()], reader: RunReader) -> Response:
    return reader.run_query(list_page, PAYROLL_RUNS, query, sort_field="month", is_descending=True)


@router.get("/payroll-runs/{run_id}", response_model=PAYROLL_RUNS.read_schema)
def get_payroll_run(run_id: UUID, reader: RunReader) -> Response:
    return reader.run_query(get_record, PAYROLL_RUNS, run_id)


@router.post("/payroll-runs", status_code=201, response_model=PAYROLL_RUNS.read_schema)
def create_payroll_run(body: PayrollRunCreate, writer: DraftWriter) -> Response:
    """Create a draft, with a payslip for everyone employed in `month`."""
    return writer.run_service(runs.create_run, body)


@router.delete("/payroll-runs/{run_id}", response_model=DeletedRecord)
def delete_payroll_run(run_id: UUID, writer: DraftWriter) -> Response:
    return writer.run_service(runs.delete_run, run_id)


@router.post("/payroll-runs/{run_id}/recalculate", response_model=PAYROLL_RUNS.read_schema)
def recalculate_payroll_run(
    run_id: UUID, writer: Annotated[Writer, allow_write(PAYROLL_PREPARE, PAYROLL_FINALISE)]
) -> Response:
    return writer.run_service(runs.recalculate_run, run_id)


@router.get("/payroll-runs/{run_id}/review", response_model=RunReview)
def review_payroll_run(run_id: UUID, reader: RunReader) -> Response:
    return reader.run_query(review.review_run, run_id)


@router.post("/payroll-runs/{run_id}/finalise", response_model=PAYROLL_RUNS.read_schema)
def finalise_payroll_run(
    run_id: UUID,
    writer: Annotated[Writer, allow_write(PAYROLL_FINALISE)],
    body: RunFinalisation | None = None,
) -> Response:
    """Responds 409 `stale_payroll` if recalculating would change the draft."""
    return writer.run_service(runs.finalise_run, run_id, body or RunFinalisation())


@router.get("/payroll-runs/{run_id}/pf-ecr", response_model=EcrFile)
def get_pf_ecr(run_id: UUID, reader: RunReader) -> Response:
    return reader.run_query(pf_returns.build_ecr_file, run_id)


@router.get("/payslips", response_model=PAYSLIPS.page_schema)
def list_payslips(query: Annotated[PayslipQuery, Query()], reader: PayslipReader) -> Response:
    return reader.run_query(list_page, PAYSLIPS, query, sort_field="month", is_descending=True)


@router.get("/payslips/{payslip_id}", response_model=PAYSLIPS.read_schema)
def get_payslip(payslip_id: UUID, reader: PayslipReader) -> Response:
    return reader.run_query(get_record, PAYSLIPS, payslip_id)


@router.get("/payslip-adjustments", response_model=PAYSLIP_ADJUSTMENTS.page_schema)
def list_payslip_adjustments(
    query: Annotated[PayslipQuery, Query()], reader: AdjustmentReader
) -> Response:
    return reader.run_query(list_page, PAYSLIP_ADJUSTMENTS, query)


@router.get("/payslip-adjustments/{payslip_id}", response_model=PAYSLIP_ADJUSTMENTS.read_schema)
def get_payslip_adjustment(payslip_id: UUID, reader: AdjustmentReader) -> Response:
    return reader.run_query(get_record, PAYSLIP_ADJUSTMENTS, payslip_id)


@router.post("/payslips/{payslip_id}/adjust", response_model=PAYSLIPS.read_schema)
def adjust_payslip(
    payslip_id: UUID, body: PayslipAdjustmentUpdate, writer: DraftWriter
) -> Response:
    return writer.run_service(runs.adjust_payslip, payslip_id, body)
