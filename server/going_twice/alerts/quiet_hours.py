from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

MAX_FINAL_OFFSET_MINUTES = 5


def is_final_offset(offset_minutes: int | None) -> bool:
    return offset_minutes is not None and offset_minutes <= MAX_FINAL_OFFSET_MINUTES


@dataclass(frozen=True, slots=True)
class QuietHours:
    """A daily window of local time that includes `start`, excludes `end` and can cross midnight."""

    start: time
    end: time
    zone: ZoneInfo

    def __contains__(self, instant: datetime) -> bool:
        local_time = instant.astimezone(self.zone).time()
        if self.start < self.end:
            return self.start <= local_time < self.end
        return local_time >= self.start or local_time < self.end

    def find_window_end(self, instant: datetime) -> datetime:
        """Return the end, in UTC, of the window that contains `instant`."""
        local_instant = instant.astimezone(self.zone)
        end_date = local_instant.date()
        if local_instant.time() >= self.end:
            end_date += timedelta(days=1)
        local_end = datetime.combine(end_date, self.end, self.zone)

        # A daylight saving change can repeat or skip `local_end`. Start from its earlier
        # interpretation and advance to the first minute outside the window.
        earliest_end = min(local_end.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
        window_end = max(earliest_end, instant.astimezone(UTC).replace(second=0, microsecond=0))
        while window_end in self:
            window_end += timedelta(minutes=1)
        return window_end


def create_quiet_hours(start: time | None, end: time | None, timezone: str) -> QuietHours | None:
    if start is None or end is None:
        return None
    return QuietHours(start, end, ZoneInfo(timezone))


def apply_quiet_hours(
    fire_at: datetime, offset_minutes: int | None, quiet_hours: QuietHours | None
) -> datetime:
    """Return `fire_at`, or the end of the window if `quiet_hours` delay the alert."""
    if quiet_hours is None or is_final_offset(offset_minutes) or fire_at not in quiet_hours:
        return fire_at
    return quiet_hours.find_window_end(fire_at)
