from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass
class FakeClock:
    time: datetime

    def get_time(self) -> datetime:
        return self.time

    def advance(self, **duration: float) -> None:
        self.time += timedelta(**duration)
