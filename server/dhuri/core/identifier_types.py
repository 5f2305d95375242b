"""Request field types for tax, contact and unit codes. Each normalises what users type."""

import re
from decimal import Decimal
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from dhuri.core.gst_codes import EXPORT_STATE_CODE, GST_RATES, STATE_NAMES, UNIT_LABELS
from dhuri.core.money import round_quantity

INDIAN_PHONE_PATTERN = re.compile(r"(?:\+91|0091|91|0)?([1-9][0-9]{9})")
FOREIGN_PHONE_PATTERN = re.compile(r"\+(?!91)[1-9][0-9]{7,14}")


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def require_pattern(pattern: str, message: str) -> AfterValidator:
    """Return a validator that upper-cases a value and matches it, unless empty, to `pattern`."""

    def validate_text(value: str) -> str:
        if value and not re.fullmatch(pattern, value.upper()):
            raise ValueError(message)
        return value.upper()

    return AfterValidator(validate_text)


def validate_state_code(state_code: str) -> str:
    if state_code not in STATE_NAMES:
        raise ValueError("Choose a state.")
    return state_code


def validate_unit_code(uom: str) -> str:
    if uom.upper() not in UNIT_LABELS:
        raise ValueError("Choose a unit.")
    return uom.upper()


def validate_gst_rate(gst_rate: Decimal) -> Decimal:
    if gst_rate not in GST_RATES:
        raise ValueError("Choose one of the GST rates.")
    return round_quantity(gst_rate)


def normalize_gstin(text: str) -> str:
    gstin = text.strip().upper()
    if not re.fullmatch(r"[0-9A-Z]{15}", gstin):
        raise ValueError("A GSTIN has 15 letters and digits.")
    if gstin[:2] not in STATE_NAMES or gstin[:2] == EXPORT_STATE_CODE:
        raise ValueError("A GSTIN starts with a valid state code.")
    return gstin


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 form. A number without a country code is Indian."""
    compact_text = re.sub(r"[\s().-]", "", text)
    if match := INDIAN_PHONE_PATTERN.fullmatch(compact_text):
        return f"+91{match[1]}"
    if FOREIGN_PHONE_PATTERN.fullmatch(compact_text):
        return compact_text
    raise ValueError("Enter a 10-digit phone number.")


def normalize_email(text: str) -> str:
    try:
        # test_environment admits the reserved .test domain, which on-premise mail servers use.
        address = validate_email(text.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid e-mail address.") from error
    return address.normalized.lower()


BlankAsNone = BeforeValidator(convert_blank_to_none)

StateCode = Annotated[str, AfterValidator(validate_state_code)]
UnitCode = Annotated[str, AfterValidator(validate_unit_code)]
GstRate = Annotated[Decimal, AfterValidator(validate_gst_rate)]
Gstin = Annotated[str, AfterValidator(normalize_gstin)]
Phone = Annotated[str, Field(max_length=30), AfterValidator(normalize_phone)]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Pan = Annotated[str, require_pattern(r"[A-Z]{5}[0-9]{4}[A-Z]", "A PAN looks like ABCDE1234F.")]
OptionalGstin = Annotated[Gstin | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalPan = Annotated[Pan | None, BlankAsNone]
Hsn = Annotated[str, require_pattern(r"([0-9]{2}){2,4}", "An HSN code has 4, 6 or 8 digits.")]
Pincode = Annotated[str, require_pattern(r"[1-9][0-9]{5}", "A PIN code has 6 digits.")]
Ifsc = Annotated[str, require_pattern(r"[A-Z]{4}0[A-Z0-9]{6}", "An IFSC looks like HDFC0001234.")]
Month = Annotated[
    str, Field(min_length=1), require_pattern(r"20[0-9]{2}-(0[1-9]|1[0-2])", "Choose a month.")
]
