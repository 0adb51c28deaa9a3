from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey
from fantail.favourites.selection import Selection
from fantail.favourites.store_codes import encode_store_code
from fantail.games.lines import Line
from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode
from fantail.tickets.models import PackedLines


class Favourite(Base):
    """Tickets and subscriptions copy a favourite's lines and never refer to its row."""

    __tablename__ = "favourites"

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), index=True)
    game: Mapped[GameCode]
    lines: Mapped[list[Line]] = mapped_column(PackedLines)
    with_bonus: Mapped[bool]
    print_name: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def store_code(self) -> str:
        selection = Selection(self.game, tuple(self.lines), self.with_bonus, self.print_name)
        return encode_store_code(selection)

    @property
    def cost_cents(self) -> int:
        return calculate_ticket_cost(self.game, len(self.lines), self.with_bonus)

    def set_selection(self, selection: Selection) -> None:
        self.game = selection.game
        self.lines = list(selection.lines)
        self.with_bonus = selection.with_bonus
        self.print_name = selection.print_name
