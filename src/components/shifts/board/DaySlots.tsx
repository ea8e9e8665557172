import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useColors';
import { formatRange, joinDetails } from '@/utils/format';
import {
  isInSlot,
  listAssignments,
  listAvailablePeople,
  listSlotCounts,
  type Assignment,
  type Board,
  type BoardDay,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import { formatHours, type TimeRange } from '@/utils/shifts';
import { ChipGroup } from '../ChipGroup';
import { AssignmentRow } from './AssignmentRow';
import { buildPersonOptions } from './personOptions';

const MAX_SUGGESTION_COUNT = 5;

interface ShiftGroupProps {
  title: string;
  range?: TimeRange;
  staffing?: { label: string; tone: Tone };
  children: ReactNode;
}

function ShiftGroup({ title, range, staffing, children }: ShiftGroupProps) {
  return (
    <Card edge={staffing?.tone}>
      <Row>
        <Row align="baseline" wrap fill>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {range && <Text color="secondary">{formatRange(range.start, range.end)}</Text>}
        </Row>
        {staffing && (
          <Badge {...staffing} icon={staffing.tone === 'warning' ? 'alert-triangle' : 'check'} />
        )}
      </Row>
      {children}
    </Card>
  );
}

interface DaySlotsProps {
  board: Board;
  day: BoardDay;
  onOpenShift(target: ShiftTarget): void;
}

/** One day's slots, each with who works it and who is available for it. */
export function DaySlots({ board: { people, slots }, day, onOpenShift }: DaySlotsProps) {
  const { date } = day;
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState<{ range?: TimeRange }>();

  const assignments = listAssignments(people).sort((a, b) =>
    a.shift.start.localeCompare(b.shift.start),
  );
  const slotCounts = listSlotCounts(slots, day).filter(({ isUnused }) => !isUnused);
  const otherAssignments = assignments.filter(
    (assignment) =>
      assignment.shift.date === date &&
      !slotCounts.some(({ slot }) => isInSlot(assignment, slot, date)),
  );

  const renderAssignment = ({ person, shift }: Assignment) => (
    <AssignmentRow
      key={shift.id}
      person={person}
      shift={shift}
      onPress={() => onOpenShift({ userId: person.id, date: shift.date, shiftId: shift.id })}
    />
  );

  function renderAvailablePeople(range?: TimeRange) {
    const availablePeople = listAvailablePeople(people, date, range);
    return (
      <Column gap={8} style={styles.available}>
        <Text variant="caption" color="secondary">
          {t(
            availablePeople.length > 0 ? 'shifts.kinds.available' : 'shifts.board.nobodyAvailable',
          )}
        </Text>
        <ChipGroup>
          {availablePeople
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(({ id, displayName, minuteCount }) => (
              <Chip
                key={id}
                label={joinDetails(displayName, formatHours(minuteCount))}
                icon="plus"
                onPress={() => onOpenShift({ userId: id, date, range })}
              />
            ))}
          <Chip
            label={t('shifts.board.someoneElse')}
            icon="users"
            onPress={() => setChoosing({ range })}
          />
        </ChipGroup>
      </Column>
    );
  }

  return (
    <>
      {slotCounts.map(({ slot, assignedCount, requiredCount, isShort }) => (
        <ShiftGroup
          key={slot.name}
          title={slot.name}
          range={slot}
          staffing={{
            label: t('shifts.countOf', { part: assignedCount, total: requiredCount }),
            tone: isShort ? 'warning' : 'success',
          }}
        >
          {assignments
            .filter((assignment) => isInSlot(assignment, slot, date))
            .map(renderAssignment)}
          {renderAvailablePeople(slot)}
        </ShiftGroup>
      ))}
      {(otherAssignments.length > 0 || slotCounts.length === 0) && (
        <ShiftGroup
          title={t(slotCounts.length > 0 ? 'shifts.board.otherShifts' : 'shifts.board.allDay')}
        >
          {otherAssignments.map(renderAssignment)}
          {slotCounts.length === 0 && renderAvailablePeople()}
        </ShiftGroup>
      )}
      {choosing && (
        <OptionSheet
          title={t('shifts.board.whoWorks')}
          options={buildPersonOptions(people, date)}
          value=""
          onChange={(userId) => onOpenShift({ userId, date, range: choosing.range })}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  available: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
}));
