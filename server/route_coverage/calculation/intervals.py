from collections.abc import Iterable

from roads.references.positions import Interval, merge_intervals


def sort_ends(first: float, second: float) -> Interval:
    return (first, second) if first <= second else (second, first)


def sum_lengths(intervals: Iterable[Interval]) -> float:
    return sum(end - start for start, end in intervals)


def subtract_intervals(
    intervals: Iterable[Interval], removed: Iterable[Interval]
) -> list[Interval]:
    holes = merge_intervals(set(removed))
    remainder = []
    for start, end in intervals:
        position = start
        for hole_start, hole_end in holes:
            if hole_start >= end:
                break
            if hole_start > position:
                remainder.append((position, hole_start))
            position = max(position, hole_end)
        if position < end:
            remainder.append((position, end))
    return remainder


def intersect_intervals(intervals: list[Interval], others: Iterable[Interval]) -> list[Interval]:
    return subtract_intervals(intervals, subtract_intervals(intervals, others))
