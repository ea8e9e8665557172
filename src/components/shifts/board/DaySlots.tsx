import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { formatRange } from '@/utils/format';
import {
  buildShiftTarget,
  isInSlot,
  listAssignments,
  listAvailablePeople,
  listSlotCounts,
  type Assignment,
  type Board,
  type BoardDay,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import type { TimeRange } from '@/utils/shifts';
import { AssignmentRow } from './AssignmentRow';
import { AvailablePeople } from './AvailablePeople';
import { buildPersonOptions } from './personOptions';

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
  const [personSheet, setPersonSheet] = useState<{ range?: TimeRange }>();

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
      onPress={() => onOpenShift(buildShiftTarget({ person, shift }))}
    />
  );

  const renderAvailablePeople = (isStaffed: boolean, range?: TimeRange) => (
    <AvailablePeople
      people={listAvailablePeople(people, date, range)}
      isStaffed={isStaffed}
      onAssign={(userId) => onOpenShift({ userId, date, range })}
      onChooseOther={() => setPersonSheet({ range })}
    />
  );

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
          {renderAvailablePeople(!isShort, slot)}
        </ShiftGroup>
      ))}
      {(otherAssignments.length > 0 || slotCounts.length === 0) && (
        <ShiftGroup
          title={t(slotCounts.length > 0 ? 'shifts.board.otherShifts' : 'shifts.board.allDay')}
        >
          {otherAssignments.map(renderAssignment)}
          {slotCounts.length === 0 && renderAvailablePeople(false)}
        </ShiftGroup>
      )}
      {personSheet && (
        <OptionSheet
          title={t('shifts.board.whoWorks')}
          options={buildPersonOptions(people, date, personSheet)}
          value=""
          onChange={(userId) => onOpenShift({ userId, date, range: personSheet.range })}
          onClose={() => setPersonSheet(undefined)}
        />
      )}
    </>
  );
}
