"""Serials: 18 random digits and two ISO 7064 mod 97-10 check digits, always as a string."""

import re
import secrets

from stdnum.iso7064 import mod_97_10

RANDOM_DIGIT_COUNT = 18


def generate_serial() -> str:
    digits = str(secrets.randbelow(10**RANDOM_DIGIT_COUNT)).zfill(RANDOM_DIGIT_COUNT)
    return digits + str(mod_97_10.calc_check_digits(digits))


def parse_serial(text: str) -> str | None:
    """Return `text` without spaces and dashes, or None if that is not a valid serial."""
    serial = re.sub(r"[\s\u2010-\u2015-]", "", text)
    return serial if re.fullmatch("[0-9]{20}", serial) and mod_97_10.is_valid(serial) else None
