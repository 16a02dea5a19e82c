"""Changes the rule of a series, and moves its existing events to the new days."""

from collections.abc import Mapping
from datetime import date, timedelta

from rondo.context import Transaction
from rondo.errors import ConflictError
from rondo.models.events import Event, EventSeries
from rondo.schemas.scheduling import Recurrence
from rondo.services.bookings.standing_bookings import move_standing_bookings
from rondo.services.dates import get_week_start
from rondo.services.scheduling.occurrences import check_recurrence_includes_day, list_vacant_dates
from rondo.services.scheduling.recurrence import set_last_day


def match_occurrences(old_days: list[date], new_days: list[date]) -> dict[date, date]:
    """Maps each old day to itself or else to a new day of its week. The rest have no match."""
    matches = {day: day for day in old_days if day in new_days}
    unmatched_days = sorted(day for day in new_days if day not in matches)
    for old_day in sorted(day for day in old_days if day not in matches):
        week_start = get_week_start(old_day)
        new_day = next((day for day in unmatched_days if get_week_start(day) == week_start), None)
        if new_day is not None:
            matches[old_day] = new_day
            unmatched_days.remove(new_day)
    return matches


def build_moved_recurrence(series: EventSeries, old_day: date, new_day: date) -> Recurrence:
    weekdays = {*series.weekdays} - {old_day.isoweekday()} | {new_day.isoweekday()}
    return Recurrence(
        weekdays=sorted(weekdays),
        interval_weeks=series.interval_weeks,
        last_day=series.last_day and max(series.last_day, new_day),
    )


def map_weekdays(
    old_weekdays: list[int], new_weekdays: list[int], old_day: date, new_day: date
) -> dict[int, int]:
    """The edited event's weekday follows its move. Other removed weekdays pair with added ones."""
    removed_weekdays = sorted({*old_weekdays} - {*new_weekdays, old_day.isoweekday()})
    added_weekdays = sorted({*new_weekdays} - {*old_weekdays, new_day.isoweekday()})
    weekday_map = dict(zip(removed_weekdays, added_weekdays, strict=False))
    if old_day != new_day and old_day.isoweekday() not in new_weekdays:
        weekday_map[old_day.isoweekday()] = new_day.isoweekday()
    return weekday_map


async def change_series_rule(
    transaction: Transaction,
    series: EventSeries,
    events_by_day: Mapping[date, Event],
    recurrence: Recurrence,
    new_first_day: date,
) -> None:
    """Gives each event its new `occurrence_date`, or None if the rule has no day for it.

    The earliest event of `events_by_day` is the edited one, and moves to `new_first_day`.
    """
    old_first_day, *later_days = sorted(events_by_day)
    check_recurrence_includes_day(recurrence, new_first_day)
    keeps_pattern = (
        new_first_day == old_first_day
        and recurrence.weekdays == series.weekdays
        and recurrence.interval_weeks == series.interval_weeks
    )
    if keeps_pattern:
        set_last_day(series, recurrence.last_day)
        for day in later_days:
            if day > series.generated_until:
                events_by_day[day].occurrence_date = None
        return

    weekday_map = map_weekdays(series.weekdays, recurrence.weekdays, old_first_day, new_first_day)
    series.weekdays = recurrence.weekdays
    series.interval_weeks = recurrence.interval_weeks
    series.first_day = min(old_first_day, new_first_day)
    await move_standing_bookings(transaction, series.id, weekday_map, series.first_day)
    # Whole weeks, so that an event of the last generated week can move to a later weekday.
    series.generated_until = get_week_start(series.generated_until) + timedelta(days=6)
    set_last_day(series, recurrence.last_day)

    for event in events_by_day.values():
        event.occurrence_date = None
    vacant_days = await list_vacant_dates(
        transaction, series, series.first_day, series.generated_until
    )
    if new_first_day != old_first_day:
        check_day_vacant(new_first_day, vacant_days, later_days)
    matches = match_occurrences(later_days, [day for day in vacant_days if day != new_first_day])
    matches[old_first_day] = new_first_day
    for day, event in events_by_day.items():
        event.occurrence_date = matches.get(day)


def check_day_vacant(day: date, vacant_days: list[date], occupied_days: list[date]) -> None:
    if day not in vacant_days or day in occupied_days:
        raise ConflictError(
            "series_day_taken",
            f"The series already has an event on {day}",
            fields={"startAt": "series_day_taken"},
        )
