from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Dialect, ForeignKey, Index, LargeBinary, TypeDecorator, text
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey
from fantail.draws.models import format_draw_id
from fantail.games.lines import Line, pack_lines, unpack_lines
from fantail.games.rules import GameCode


class PackedLines(TypeDecorator[list[Line]]):
    """A column of lines, stored as `pack_lines` writes them."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Sequence[Line] | None, dialect: Dialect) -> bytes | None:
        return None if value is None else pack_lines(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> list[Line] | None:
        return None if value is None else unpack_lines(value)


class TicketChannel(StrEnum):
    ONLINE = "online"
    PAPER = "paper"


class Ticket(Base):
    """An online ticket has a `player_id`, and a paper ticket a `terminal_id`."""

    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("(player_id IS NULL) <> (terminal_id IS NULL)", name="one_channel"),
        CheckConstraint(
            "(terminal_id IS NULL) = (validation_code IS NULL)", name="paper_has_validation_code"
        ),
        CheckConstraint("first_draw_number <= last_draw_number", name="draw_range"),
        Index(None, "game", "last_draw_number"),
        Index(None, "player_id", "id", postgresql_where=text("player_id IS NOT NULL")),
        Index(
            None,
            "terminal_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("terminal_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    serial: Mapped[str] = mapped_column(unique=True)
    game: Mapped[GameCode]
    lines: Mapped[list[Line]] = mapped_column(PackedLines)
    with_bonus: Mapped[bool]
    first_draw_number: Mapped[int]
    last_draw_number: Mapped[int]
    cost_cents: Mapped[int]
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]

    player_id: Mapped[int | None] = mapped_column(ForeignKey("players.id"))

    terminal_id: Mapped[int | None] = mapped_column(ForeignKey("terminals.id"))
    idempotency_key: Mapped[str | None]
    validation_code: Mapped[str | None]
    print_name: Mapped[str | None]

    @property
    def channel(self) -> TicketChannel:
        return TicketChannel.PAPER if self.player_id is None else TicketChannel.ONLINE

    @property
    def draw_numbers(self) -> range:
        return range(self.first_draw_number, self.last_draw_number + 1)

    @property
    def draw_ids(self) -> list[str]:
        return [format_draw_id(self.game, number) for number in self.draw_numbers]
