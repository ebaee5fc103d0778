import pytest

from sync.topic_throttle import BURST_COUNT, TopicThrottle


def count_announcements(throttle, now):
    return sum(len(throttle.acquire_topics({"photos"}, now)) for _ in range(100))


@pytest.mark.parametrize(("pause_s", "expected"), [(14, 0), (15, 1), (3600, BURST_COUNT)])
def test_topic_regains_one_announcement_per_interval(pause_s, expected):
    throttle = TopicThrottle(interval_s=15)
    count_announcements(throttle, now=0)

    assert count_announcements(throttle, now=pause_s) == expected


def test_throttled_topic_does_not_delay_another():
    throttle = TopicThrottle(interval_s=15)
    count_announcements(throttle, now=0)

    assert throttle.acquire_topics({"photos", "workOrders"}, now=0) == {"workOrders"}


def test_interval_of_zero_throttles_nothing():
    assert count_announcements(TopicThrottle(interval_s=0), now=0) == 100
