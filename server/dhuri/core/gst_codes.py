"""Code lists that the GST portal defines."""

from decimal import Decimal

from dhuri.core.errors import InvalidInputError
from dhuri.core.money import format_decimal

EXPORT_STATE_CODE = "96"

GST_RATES = frozenset(
    map(Decimal, ["0", "0.1", "0.25", "1", "1.5", "3", "5", "6", "7.5", "12", "18", "28", "40"])
)

STATE_NAMES = {
    "01": "Jammu and Kashmir",
    "02": "Himachal Pradesh",
    "03": "Punjab",
    "04": "Chandigarh",
    "05": "Uttarakhand",
    "06": "Haryana",
    "07": "Delhi",
    "08": "Rajasthan",
    "09": "Uttar Pradesh",
    "10": "Bihar",
    "11": "Sikkim",
    "12": "Arunachal Pradesh",
    "13": "Nagaland",
    "14": "Manipur",
    "15": "Mizoram",
    "16": "Tripura",
    "17": "Meghalaya",
    "18": "Assam",
    "19": "West Bengal",
    "20": "Jharkhand",
    "21": "Odisha",
    "22": "Chhattisgarh",
    "23": "Madhya Pradesh",
    "24": "Gujarat",
    "26": "Dadra and Nagar Haveli and Daman and Diu",
    "27": "Maharashtra",
    "29": "Karnataka",
    "30": "Goa",
    "31": "Lakshadweep",
    "32": "Kerala",
    "33": "Tamil Nadu",
    "34": "Puducherry",
    "35": "Andaman and Nicobar Islands",
    "36": "Telangana",
    "37": "Andhra Pradesh",
    "38": "Ladakh",
    "96": "Other Countries",
    "97": "Other Territory",
}

# Unit quantity codes (UQC), with the abbreviation that users see.
UNIT_LABELS = {
    "BAG": "bag",
    "BAL": "bale",
    "BDL": "bundle",
    "BKL": "buckle",
    "BOU": "bn units",
    "BOX": "box",
    "BTL": "bottle",
    "BUN": "bunch",
    "CAN": "can",
    "CBM": "cu m",
    "CCM": "cc",
    "CMS": "cm",
    "CTN": "carton",
    "DOZ": "dozen",
    "DRM": "drum",
    "GGK": "great gross",
    "GMS": "g",
    "GRS": "gross",
    "GYD": "gross yd",
    "KGS": "kg",
    "KLR": "kL",
    "KME": "km",
    "LTR": "L",
    "MLT": "ml",
    "MTR": "m",
    "MTS": "MT",
    "NOS": "pcs",
    "OTH": "unit",
    "PAC": "pack",
    "PCS": "pcs",
    "PRS": "pair",
    "QTL": "quintal",
    "ROL": "roll",
    "SET": "set",
    "SQF": "sq ft",
    "SQM": "sq m",
    "SQY": "sq yd",
    "TBS": "tablet",
    "TGM": "ten gross",
    "THD": "thousand",
    "TON": "ton",
    "TUB": "tube",
    "UGS": "US gal",
    "UNT": "unit",
    "YDS": "yd",
}


def format_quantity(qty: Decimal, uom: str) -> str:
    """Format `qty` for a user-facing message: (2.500, "KGS") becomes "2.5 kg"."""
    return f"{format_decimal(qty)} {UNIT_LABELS[uom]}"


def require_gstin_in_state(gstin: str | None, state_code: str) -> None:
    """A mismatch would make every document choose the wrong tax type."""
    if gstin and gstin[:2] != state_code:
        raise InvalidInputError(
            f"This GSTIN is registered in {STATE_NAMES[gstin[:2]]}, not {STATE_NAMES[state_code]}.",
            field="gstin",
        )
