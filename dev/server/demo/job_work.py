from dataclasses import dataclass
from typing import Any

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dhuri.core.context import WriteContext
from dhuri.inventory.items import create_item
from dhuri.inventory.schemas import ItemCreate
from dhuri.job_work import billing, cards, materials, process_rates, returns, schemas
from dhuri.job_work.models import JobCard, JobDirection

MACHINIST, PLATER, HEAT_TREATER = "Girnar CNC Works", "Aji Electroplating", "Bhadar Heat Treaters"
RATES = [
    (MACHINIST, "Machining", "18"),
    (MACHINIST, "Drum turning", "42"),
    (PLATER, "Zinc plating", "6"),
    (PLATER, "Phosphating", "3.5"),
    (HEAT_TREATER, "Heat treatment", "95"),
    (HEAT_TREATER, "Annealing", "9"),
]
ITEMS = [
    ("JW-PS20", "Pump shaft PS-20", "NOS", "8413"),
    ("SC-CI", "Cast iron borings", "KGS", "7204"),
]


@dataclass
class DemoJobWork:
    context: WriteContext
    demo: DemoCompany

    def create_card(
        self, party: str, process: str, day_offset: int, due_offset: int, **fields: Any
    ) -> JobCard:
        party_field = cards.PARTY_FIELDS[fields.get("direction", JobDirection.OUTWARD)]
        body = schemas.JobCardCreate(
            location_id=self.demo.location_ids["Main store"],
            process=process,
            date=get_relative_date(day_offset),
            due_date=get_relative_date(due_offset),
            **{party_field: self.demo.party_ids[party]} | fields,
        )
        return cards.create_job_card(self.context, body)

    def record_material(
        self, card: JobCard, day_offset: int, sku: str, qty: int, taxable_value: int | None = None
    ) -> None:
        body = schemas.JobMaterialEntry(
            lines=[self.build_line(sku, qty, taxable_value=taxable_value)],
            **self.build_header(day_offset, is_issued=card.is_outward),
        )
        materials.record_material(self.context, card.id, body)

    def record_return(
        self, card: JobCard, day_offset: int, line: dict[str, Any], **fields: Any
    ) -> None:
        header = self.build_header(day_offset, is_issued=not card.is_outward)
        body = schemas.JobReturnEntry(lines=[line], **header, **fields)
        returns.record_return(self.context, card.id, body)

    def create_bill(self, card: JobCard, day_offset: int, **fields: Any) -> None:
        body = schemas.JobBillCreate(
            lines=[{"job_card_id": card.id}],
            date=get_relative_date(day_offset),
            at=get_relative_time(day_offset, 16),
            **fields,
        )
        billing.create_job_bill(self.context, body)

    def build_line(self, sku: str, qty: int, **fields: Any) -> dict[str, Any]:
        return {"item_id": self.demo.item_ids[sku], "qty": qty} | fields

    def build_header(self, day_offset: int, *, is_issued: bool) -> dict[str, Any]:
        number = self.demo.random.randrange(100, 999)
        return {
            "at": get_relative_time(day_offset),
            "vehicle_number": f"GJ03ZZ0{number}" if is_issued else "",
            "party_challan_number": "" if is_issued else f"DC-{number}",
        }


def load_job_work(demo: DemoCompany) -> None:
    demo.run_service(create_job_work, demo)


def create_job_work(context: WriteContext, demo: DemoCompany) -> None:
    for party, process, rate in RATES:
        body = schemas.ProcessRateCreate(party_id=demo.party_ids[party], process=process, rate=rate)
        process_rates.create_process_rate(context, body)
    for sku, name, uom, hsn in ITEMS:
        item = ItemCreate(sku=sku, name=name, uom=uom, hsn=hsn, gst_rate=18)
        demo.item_ids[sku] = create_item(context, item).id
    jobs = DemoJobWork(context, demo)
    create_single_process_cards(jobs)
    create_chained_cards(jobs)
    create_inward_card(jobs)


def create_single_process_cards(jobs: DemoJobWork) -> None:
    annealing = jobs.create_card(HEAT_TREATER, "Annealing", -48, -40)
    jobs.record_material(annealing, -48, "RM-EN8-32", 800)
    jobs.record_return(annealing, -41, jobs.build_line("RM-EN8-32", 792, loss_qty=8))
    jobs.create_bill(annealing, -38, supplier_bill_number="BHT/412")

    turning = jobs.create_card(MACHINIST, "Drum turning", -30, -20)
    jobs.record_material(turning, -30, "RM-BD180", 300)
    drums = jobs.build_line(
        "FG-BD180",
        294,
        rejected_qty=6,
        source_item_id=jobs.demo.item_ids["RM-BD180"],
        scrap_item_id=jobs.demo.item_ids["SC-CI"],
        scrap_qty=210,
    )
    jobs.record_return(turning, -22, drums)

    phosphating = jobs.create_card(PLATER, "Phosphating", -16, -3)
    jobs.record_material(phosphating, -16, "FG-BR7", 1500)


def create_chained_cards(jobs: DemoJobWork) -> None:
    machining = jobs.create_card(MACHINIST, "Machining", -12, 2)
    jobs.record_material(machining, -12, "RM-FC12", 700)
    jobs.record_material(machining, -9, "RM-FC12", 500)
    plating = jobs.create_card(PLATER, "Zinc plating", -5, 4)
    flanges = jobs.build_line("RM-FC12", 600, rejected_qty=8)
    jobs.record_return(machining, -5, flanges, next_job_card_id=plating.id)
    jobs.record_return(plating, -2, jobs.build_line("RM-FC12", 250))


def create_inward_card(jobs: DemoJobWork) -> None:
    card = jobs.create_card(
        "Deccan Pumps", "Grinding", -8, 5, direction=JobDirection.INWARD, rate_per_unit=34
    )
    jobs.record_material(card, -8, "JW-PS20", 900, taxable_value=279000)
    consumption = schemas.JobConsumptionEntry(
        lines=[jobs.build_line("BO-M1040", 560)], at=get_relative_time(-6)
    )
    materials.consume_material(jobs.context, card.id, consumption)
    jobs.record_return(card, -4, jobs.build_line("JW-PS20", 300, loss_qty=2))
    jobs.record_return(card, -1, jobs.build_line("JW-PS20", 260))
