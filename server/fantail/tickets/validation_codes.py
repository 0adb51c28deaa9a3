"""The code that is printed on a paper ticket and is in neither its barcode nor a scan."""

import re
import secrets

from fantail.errors import ServiceError
from fantail.tickets.models import Ticket


def verify_validation_code(ticket: Ticket, typed_code: str) -> None:
    digits = re.sub(r"[\s-]", "", typed_code)
    expected_code = ticket.validation_code
    if not expected_code or not secrets.compare_digest(digits.encode(), expected_code.encode()):
        raise ServiceError(
            403, "validation_code_incorrect", "The validation code does not match this ticket."
        )
