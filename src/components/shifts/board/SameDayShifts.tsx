import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import {
  buildShiftTarget,
  listShiftsOn,
  type BoardPerson,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import { formatTimeRange } from '@/utils/shifts';
import { ChipGroup } from '../ChipGroup';

interface SameDayShiftsProps {
  person: BoardPerson;
  date: string;
  /** The shift in the sheet. */
  shiftId: string;
  isNew: boolean;
  onOpenShift(target: ShiftTarget): void;
}

/** A grid cell opens only the day's first shift, so the sheet leads to the others and to a further one. */
export function SameDayShifts({ person, date, shiftId, isNew, onOpenShift }: SameDayShiftsProps) {
  const { t } = useTranslation();
  const otherShifts = listShiftsOn(person, date).filter(({ id }) => id !== shiftId);
  const canAdd = !isNew && person.membership === 'member';
  if (otherShifts.length === 0 && !canAdd) return null;
  return (
    <ChipGroup>
      {otherShifts.map((shift) => (
        <Chip
          key={shift.id}
          label={t('shifts.assign.alsoWorks', { range: formatTimeRange(shift) })}
          icon="edit-2"
          onPress={() => onOpenShift(buildShiftTarget({ person, shift }))}
        />
      ))}
      {canAdd && (
        <Chip
          label={t('shifts.assign.addAnother')}
          icon="plus"
          onPress={() => onOpenShift({ userId: person.id, date })}
        />
      )}
    </ChipGroup>
  );
}
