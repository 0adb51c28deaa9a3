from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey
from fantail.instant.games import INSTANT_GAMES, InstantGameId
from fantail.instant.outcomes import Outcome
from fantail.settlement.models import PrizeStatus


class InstantPlay(Base):
    """`claim_by` is set only for a prize above the automatic limit, which is paid in person."""

    __tablename__ = "instant_plays"
    __table_args__ = (
        CheckConstraint("stake_cents > 0 AND prize_cents >= 0", name="amounts_in_range"),
        CheckConstraint(
            "(prize_cents > 0) = (paid_at IS NOT NULL OR claim_by IS NOT NULL)",
            name="prize_paid_or_claimable",
        ),
        Index(None, "player_id", "id"),
        Index(None, "player_id", postgresql_where=text("revealed_at IS NULL")),
        Index(None, "claim_by", postgresql_where=text("claim_by IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"))
    game_id: Mapped[InstantGameId]
    stake_cents: Mapped[int]
    outcome: Mapped[Outcome] = mapped_column(JSONB)
    prize_cents: Mapped[int]
    at: Mapped[datetime]
    revealed_at: Mapped[datetime | None]
    claim_by: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]

    @property
    def game_name(self) -> str:
        return INSTANT_GAMES[self.game_id].name

    def get_prize_status(self, now: datetime) -> PrizeStatus | None:
        if self.paid_at is not None:
            return PrizeStatus.PAID
        if self.claim_by is None:
            return None
        return PrizeStatus.EXPIRED if now > self.claim_by else PrizeStatus.CLAIM_IN_PERSON
