from dev.server.demo.company import DemoCompany, build_gstin
from dhuri.parties.parties import create_party
from dhuri.parties.schemas import PartyCreate

# (type, name, state_code, city, pincode, credit_days)
REGISTERED_PARTIES = [
    ("customer", "Sagar Tractors", "24", "Rajkot", "360003", 30),
    ("customer", "Deccan Pumps", "27", "Pune", "411019", 45),
    ("customer", "Narmada Trailers", "24", "Vadodara", "390010", 30),
    ("customer", "Kaveri Farm Machines", "29", "Hubballi", "580030", 30),
    ("customer", "Malwa Auto Spares", "23", "Indore", "452015", 15),
    ("customer", "Konkan Motor Stores", "27", "Kolhapur", "416001", 21),
    ("supplier", "Om Steel Traders", "24", "Bhavnagar", "364001", 30),
    ("supplier", "Aravali Bearings", "08", "Jaipur", "302013", 45),
    ("supplier", "Saurashtra Castings", "24", "Rajkot", "360024", 30),
    ("supplier", "Sutlej Fasteners", "03", "Ludhiana", "141010", 30),
    ("supplier", "Tapi Packaging", "24", "Surat", "394210", 15),
    ("subcontractor", "Bhadar Heat Treaters", "24", "Rajkot", "360004", 15),
    ("subcontractor", "Aji Electroplating", "24", "Rajkot", "360003", 15),
    ("subcontractor", "Girnar CNC Works", "24", "Gondal", "360311", 30),
]


def load_parties(demo: DemoCompany) -> None:
    parties = [
        PartyCreate(
            type="customer", name="Counter sales", state_code="24", gst_category="unregistered"
        )
    ]
    for index, row in enumerate(REGISTERED_PARTIES, start=1):
        party_type, name, state_code, city, pincode, credit_days = row
        party = PartyCreate(
            type=party_type,
            name=name,
            gstin=build_gstin(state_code, f"AAAFZ{index:04}D"),
            state_code=state_code,
            address=f"{index * 7}, Sample Road",
            city=city,
            pincode=pincode,
            phone=f"98250001{index:02}",
            email=f"accounts@{name.split()[0].lower()}.example",
            contacts=[{"name": "Stores desk", "phone": f"98250002{index:02}"}],
            credit_days=credit_days,
        )
        parties.append(party)
    for party in parties:
        demo.party_ids[party.name] = demo.run_service(create_party, party).id
