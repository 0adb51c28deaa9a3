"""Lays out text and a QR code as an SVG for an 80 mm printer."""

import unicodedata
from xml.etree.ElementTree import Element, SubElement, tostring

import segno

# Lengths are in quarter millimetres: two dots of a 203 dpi receipt printer.
UNITS_PER_MILLIMETRE = 4
WIDTH = 80 * UNITS_PER_MILLIMETRE
MARGIN = 20
CENTRE = WIDTH / 2
CONTENT_WIDTH = WIDTH - 2 * MARGIN

FONT_FAMILY = "'DejaVu Sans Mono', Menlo, Consolas, monospace"
BODY_FONT_SIZE = 13
HEADING_FONT_SIZE = 22
LINE_HEIGHT = 1.55

# Widths in em. Scripts from Devanagari on are drawn with wider fallback fonts.
NARROW_CHARACTER_WIDTH = 0.62
WIDE_CHARACTER_WIDTH = 1.15
FIRST_WIDE_CHARACTER = "\u0900"

QR_MODULE_SIZE = 6
QR_QUIET_ZONE = 4 * QR_MODULE_SIZE
LOGO_BAR_ANGLES = (-64, -32, 0, 32, 64)


class ReceiptPage:
    """Stacks content from the top down. ElementTree escapes all text, so a name is never markup."""

    def __init__(self) -> None:
        self._root = Element("svg", xmlns="http://www.w3.org/2000/svg")
        self._root.set("font-family", FONT_FAMILY)
        self._add_element("rect", width="100%", height="100%", fill="#fff")
        self._y: float = MARGIN

    def add_logo(self) -> None:
        self._y += 24
        pivot_x = CENTRE - 50
        for angle in LOGO_BAR_ANGLES:
            transform = f"translate({pivot_x:g} {self._y - 2:g}) rotate({angle})"
            self._add_element("rect", x=-3, y=-22, width=6, height=16, rx=3, transform=transform)
        self._add_element("circle", cx=pivot_x, cy=self._y - 1, r=3)
        wordmark = self._draw_text("Fantail", CENTRE - 22, "start", 23, is_bold=True)
        wordmark.set("font-family", "Saira, Helvetica, Arial, sans-serif")
        self._y += 4

    def add_text(
        self, text: str, font_size: float = BODY_FONT_SIZE, *, is_bold: bool = False
    ) -> None:
        self._y += font_size * LINE_HEIGHT
        self._draw_text(text, CENTRE, "middle", font_size, is_bold=is_bold)

    def add_heading(self, text: str) -> None:
        """Add one bold row, at a smaller size if the text would not fit."""
        width_in_em = sum(
            NARROW_CHARACTER_WIDTH if character < FIRST_WIDE_CHARACTER else WIDE_CHARACTER_WIDTH
            for character in text
            if unicodedata.category(character) != "Mn"
        )
        self.add_text(text, min(HEADING_FONT_SIZE, CONTENT_WIDTH / width_in_em), is_bold=True)

    def add_row(self, label: str, value: str, *, is_bold: bool = False) -> None:
        self._y += BODY_FONT_SIZE * LINE_HEIGHT
        self._draw_text(label, MARGIN, "start", BODY_FONT_SIZE, is_bold=is_bold)
        self._draw_text(value, WIDTH - MARGIN, "end", BODY_FONT_SIZE, is_bold=is_bold)

    def add_block(self, rows: list[str]) -> None:
        """Add rows that share a left edge, centred on the longest."""
        block_width = max(map(len, rows)) * BODY_FONT_SIZE * NARROW_CHARACTER_WIDTH
        for row in rows:
            self._y += BODY_FONT_SIZE * LINE_HEIGHT
            element = self._draw_text(row, CENTRE - block_width / 2, "start", BODY_FONT_SIZE)
            element.set("xml:space", "preserve")

    def add_divider(self) -> None:
        self._y += 15
        divider = self._add_element("path", d=f"M{MARGIN} {self._y:.0f}h{CONTENT_WIDTH}")
        divider.attrib.update({"stroke": "#000", "stroke-width": "0.5", "stroke-dasharray": "3 2"})
        self._y += 3

    def add_qr_code(self, text: str) -> None:
        matrix = segno.make_qr(text, error="q").matrix
        size = len(matrix) * QR_MODULE_SIZE
        top = round(self._y + QR_QUIET_ZONE)
        modules = "".join(
            f"M{column} {row}h1v1h-1z"
            for row, values in enumerate(matrix)
            for column, is_dark in enumerate(values)
            if is_dark
        )
        transform = f"translate({CENTRE - size / 2:g} {top}) scale({QR_MODULE_SIZE})"
        path = self._add_element("path", d=modules, transform=transform)
        path.set("shape-rendering", "crispEdges")
        # The leading of the next text row completes the quiet zone.
        self._y = top + size + QR_QUIET_ZONE - BODY_FONT_SIZE * (LINE_HEIGHT - 1)

    def to_svg(self) -> str:
        height = round(self._y + MARGIN)
        self._root.set("viewBox", f"0 0 {WIDTH} {height}")
        self._root.set("width", f"{WIDTH / UNITS_PER_MILLIMETRE:g}mm")
        self._root.set("height", f"{height / UNITS_PER_MILLIMETRE:g}mm")
        return tostring(self._root, encoding="unicode")

    def _draw_text(
        self, text: str, x: float, anchor: str, font_size: float, *, is_bold: bool = False
    ) -> Element:
        element = self._add_element("text", x=round(x, 1), y=round(self._y, 1))
        element.attrib.update({"text-anchor": anchor, "font-size": f"{font_size:.1f}"})
        if is_bold:
            element.set("font-weight", "bold")
        element.text = text
        return element

    def _add_element(self, tag: str, **attributes: str | float) -> Element:
        return SubElement(self._root, tag, {key: str(value) for key, value in attributes.items()})
