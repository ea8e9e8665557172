import type { Option } from '@/components/ui/OptionSheet';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/format';
import { getPreference, isAvailable, listShiftsOn, type BoardPerson } from '@/utils/shiftBoard';
import { describePreference, formatHours, formatTimeRange, type TimeRange } from '@/utils/shifts';

const rankByKind = { available: 1, blank: 2, off: 3, unavailable: 4 };

export function describeAvailability(person: BoardPerson, date: string): string {
  return person.isSubmitted
    ? describePreference(getPreference(person, date))
    : i18n.t('shifts.board.unsubmitted');
}

/** The store's members and the person `selectedId`. Those who are available for `range` on `date` come first. */
export function buildPersonOptions(
  people: BoardPerson[],
  date: string,
  { range, selectedId }: { range?: TimeRange; selectedId?: string },
): Option<string>[] {
  const getRank = (person: BoardPerson) =>
    isAvailable(person, date, range) ? 0 : rankByKind[getPreference(person, date)?.kind ?? 'blank'];
  return people
    .filter(({ id, membership }) => membership === 'member' || id === selectedId)
    .sort((a, b) => getRank(a) - getRank(b))
    .map((person) => ({
      value: person.id,
      label: person.displayName,
      description: joinDetails(
        describeAvailability(person, date),
        ...listShiftsOn(person, date).map((shift) =>
          i18n.t('shifts.board.works', { range: formatTimeRange(shift) }),
        ),
        formatHours(person.minuteCount),
      ),
    }));
}
