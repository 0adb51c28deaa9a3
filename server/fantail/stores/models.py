from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey


class Store(Base):
    """`code` is the operator's store number. `hours` is text that `parse_hours` accepts."""

    __tablename__ = "stores"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    street: Mapped[str]
    town: Mapped[str]
    hours: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
