"""The text in the QR code that a player shows to a store terminal.

A code is `FANTAIL`, a version character, the payload in Base32, and a checksum. It has only
capital letters and digits, which QR codes pack densely and keyboard-style scanners pass intact.
Players keep codes as images, so version 1 must stay readable: a change of layout needs a new
version character. `docs/store-terminal.md` describes the format for terminal vendors.
"""

import base64
import re
import zlib
from typing import NamedTuple

from fantail.errors import ServiceError
from fantail.favourites.print_names import PrintNameError
from fantail.favourites.selection import Selection, build_selection
from fantail.games.lines import Line
from fantail.games.rules import GameCode

PREFIX = "FANTAIL"
VERSION = "1"
CHECKSUM_LENGTH = 7
CODE_PATTERN = re.compile(
    rf"{PREFIX}(?P<version>[0-9A-Z])(?P<payload>[0-9A-Z]+)"
    rf"(?P<checksum>[A-Z2-7]{{{CHECKSUM_LENGTH}}})"
)

GAME_BIT_COUNT = 2
LINE_COUNT_BIT_COUNT = 5
SPOT_COUNT_BIT_COUNT = 4
BONUS_BIT_COUNT = 4


class LineLayout(NamedTuple):
    game: GameCode
    number_bit_count: int
    # None when each line starts with its own count.
    number_count: int | None


# A layout's index is its game's value in the payload. The widths are not derived from the game
# rules, so that a rule change cannot change the meaning of a code already issued.
LINE_LAYOUTS = (
    LineLayout(GameCode.MAIN, number_bit_count=6, number_count=6),
    LineLayout(GameCode.ORDER, number_bit_count=6, number_count=4),
    LineLayout(GameCode.KENO, number_bit_count=7, number_count=None),
    LineLayout(GameCode.TARGET, number_bit_count=4, number_count=6),
)


class StoreCodeError(ServiceError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


def encode_store_code(selection: Selection) -> str:
    body = PREFIX + VERSION + _encode_base32(_pack_selection(selection))
    return body + calculate_checksum(body)


def decode_store_code(text: str) -> Selection:
    """Return the valid selection that `text` holds, or raise StoreCodeError."""
    # Keyboard-style scanners end with Enter or Tab, and Caps Lock inverts their letters.
    store_code = text.strip()
    if store_code.islower():
        store_code = store_code.upper()

    if not store_code.startswith(PREFIX):
        raise StoreCodeError(
            "store_code_not_recognised", f"storeCode does not start with {PREFIX}."
        )
    match = CODE_PATTERN.fullmatch(store_code)
    if match is None or match["checksum"] != calculate_checksum(store_code[:-CHECKSUM_LENGTH]):
        raise StoreCodeError(
            "store_code_damaged", "storeCode does not match its checksum. Scan it again."
        )
    if match["version"] != VERSION:
        raise StoreCodeError(
            "store_code_version_unsupported",
            f"storeCode has version {match['version']}; this server reads version {VERSION}.",
        )
    try:
        return _unpack_selection(_decode_base32(match["payload"]))
    except (ValueError, PrintNameError) as error:
        raise StoreCodeError(
            "store_code_invalid", f"storeCode does not hold a valid selection: {error}"
        ) from error


def calculate_checksum(body: str) -> str:
    """Return the CRC-32 of the text rather than of the payload, so it covers every character."""
    return _encode_base32(zlib.crc32(body.encode("ascii")).to_bytes(4, "big"))


def _pack_selection(selection: Selection) -> bytes:
    game_index = [layout.game for layout in LINE_LAYOUTS].index(selection.game)
    layout = LINE_LAYOUTS[game_index]
    writer = _BitWriter()
    writer.write(game_index, GAME_BIT_COUNT)
    writer.write(selection.with_bonus, 1)
    writer.write(len(selection.lines), LINE_COUNT_BIT_COUNT)
    for line in selection.lines:
        if layout.number_count is None:
            writer.write(len(line.numbers), SPOT_COUNT_BIT_COUNT)
        for number in line.numbers:
            writer.write(number, layout.number_bit_count)
        if line.bonus is not None:
            writer.write(line.bonus, BONUS_BIT_COUNT)
    return writer.to_bytes() + (selection.print_name or "").encode("utf-8")


def _unpack_selection(payload: bytes) -> Selection:
    reader = _BitReader(payload)
    layout = LINE_LAYOUTS[reader.read(GAME_BIT_COUNT)]
    with_bonus = bool(reader.read(1))
    lines = []
    for _ in range(reader.read(LINE_COUNT_BIT_COUNT)):
        number_count = layout.number_count or reader.read(SPOT_COUNT_BIT_COUNT)
        numbers = tuple(reader.read(layout.number_bit_count) for _ in range(number_count))
        lines.append(Line(numbers, reader.read(BONUS_BIT_COUNT) if with_bonus else None))
    print_name = reader.read_remaining_bytes().decode("utf-8")
    return build_selection(layout.game, lines, with_bonus, print_name)


def _encode_base32(data: bytes) -> str:
    return base64.b32encode(data).decode("ascii").rstrip("=")


def _decode_base32(text: str) -> bytes:
    return base64.b32decode(text + "=" * (-len(text) % 8))


class _BitWriter:
    """Appends unsigned integers, most significant bit first."""

    def __init__(self) -> None:
        self._bits = ""

    def write(self, value: int, bit_count: int) -> None:
        self._bits += format(value, f"0{bit_count}b")

    def to_bytes(self) -> bytes:
        padded_bits = self._bits + "0" * (-len(self._bits) % 8)
        return int(padded_bits, 2).to_bytes(len(padded_bits) // 8, "big")


class _BitReader:
    def __init__(self, data: bytes) -> None:
        self._data = data
        self._bits = "".join(format(byte, "08b") for byte in data)
        self._offset = 0

    def read(self, bit_count: int) -> int:
        start, self._offset = self._offset, self._offset + bit_count
        if self._offset > len(self._bits):
            raise ValueError("The payload ends before its last line.")
        return int(self._bits[start : self._offset], 2)

    def read_remaining_bytes(self) -> bytes:
        return self._data[(self._offset + 7) // 8 :]
