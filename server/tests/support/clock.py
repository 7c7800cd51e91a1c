from datetime import UTC, datetime

START_TIME = datetime(2027, 1, 10, 18, 0, tzinfo=UTC)


class FrozenClock:
    def __init__(self, current_time=START_TIME):
        self._current_time = current_time

    def get_current_time(self):
        return self._current_time

    def advance_time(self, duration):
        self._current_time += duration

    def set_time(self, current_time):
        self._current_time = current_time.astimezone(UTC)
