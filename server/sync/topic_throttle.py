"""Each announcement causes a pull, so the load grows with the square of an organisation's size."""

BURST_COUNT = 20


class TopicThrottle:
    """Allows each topic a burst of BURST_COUNT announcements, and then one per `interval_s`."""

    def __init__(self, interval_s: float) -> None:
        self._interval_s = interval_s
        self._due_times: dict[str, float] = {}

    def acquire_topics(self, topics: set[str], now: float) -> set[str]:
        """Returns those of `topics` that may be announced at `now`, and counts them."""
        due_topics = {topic for topic in topics if self._due_times.get(topic, now) <= now}
        earliest_time = now - (BURST_COUNT - 1) * self._interval_s
        for topic in due_topics:
            due_time = max(self._due_times.get(topic, earliest_time), earliest_time)
            self._due_times[topic] = due_time + self._interval_s
        return due_topics
