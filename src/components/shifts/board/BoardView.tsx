import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePendingBoard } from '@/hooks/shifts/useShiftBoard';
import { useIsMonthPending } from '@/hooks/shifts/useShiftMonths';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { getMonth } from '@/utils/dates';
import { formatMonth, joinDetails } from '@/utils/format';
import type { ShiftTarget } from '@/utils/shiftBoard';
import { BoardActions } from './BoardActions';
import { BoardGrid } from './BoardGrid';
import { BoardMenu, type BoardSheetName } from './BoardMenu';
import { BoardNotices } from './BoardNotices';
import { ConfirmMonthSheet } from './ConfirmMonthSheet';
import { CopySheet } from './CopySheet';
import { DaySlots } from './DaySlots';
import { DeadlineSheet } from './DeadlineSheet';
import { ShiftSheet } from './ShiftSheet';
import { SubmissionsSheet } from './SubmissionsSheet';
import { WeekStrip } from './WeekStrip';

interface BoardViewProps {
  storedBoard: Schemas['ShiftBoard'];
  onRefresh(): Promise<unknown>;
}

export function BoardView({ storedBoard, onRefresh }: BoardViewProps) {
  const board = usePendingBoard(storedBoard);
  const { shiftMonth, people, slots, days } = board;
  const { month, status } = shiftMonth;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isPending = useIsMonthPending(shiftMonth.id);
  const today = useToday(shiftMonth.timeZone);
  const [chosenLayout, setChosenLayout] = useState<'grid' | 'day'>();
  const [selectedDate, setSelectedDate] = useState(
    getMonth(today) === month ? today : `${month}-01`,
  );
  const [sheetName, setSheetName] = useState<BoardSheetName>();
  const [target, setTarget] = useState<ShiftTarget>();

  const hasPeople = people.length > 0;
  const isGrid = hasPeople && (chosenLayout ? chosenLayout === 'grid' : isWide);
  const day = days.find(({ date }) => date === selectedDate);
  const targetPerson = people.find(({ id }) => id === target?.userId);
  const closeSheet = () => setSheetName(undefined);
  const notices = <BoardNotices board={board} onOpenShift={setTarget} />;
  const weekStrip = hasPeople && (
    <WeekStrip slots={slots} days={days} selectedDate={selectedDate} onSelect={setSelectedDate} />
  );

  function openDay(date: string) {
    setSelectedDate(date);
    setChosenLayout('day');
  }

  return (
    <>
      <Screen
        title={formatMonth(month)}
        subtitle={joinDetails(
          shiftMonth.storeName,
          t(`shifts.statuses.${status}`),
          isPending && t('common.pending'),
        )}
        actions={
          <>
            <IconButton
              icon={isGrid ? 'list' : 'grid'}
              label={t(isGrid ? 'shifts.board.showDay' : 'shifts.board.showGrid')}
              isDisabled={!hasPeople}
              onPress={() => setChosenLayout(isGrid ? 'day' : 'grid')}
            />
            <IconButton
              icon="more-horizontal"
              label={t('common.more')}
              onPress={() => setSheetName('menu')}
            />
          </>
        }
        toolbar={isGrid ? notices : weekStrip}
        footer={<BoardActions shiftMonth={shiftMonth} onOpenSheet={setSheetName} />}
        scrolls={!isGrid}
        scrollKey={selectedDate}
        maxWidth={isGrid ? Infinity : undefined}
        onRefresh={onRefresh}
      >
        {isGrid && (
          <BoardGrid
            board={board}
            today={today}
            initialDate={selectedDate}
            onOpenDay={openDay}
            onRefresh={onRefresh}
            onOpenShift={setTarget}
          />
        )}
        {!isGrid && notices}
        {!isGrid && hasPeople && day && (
          <DaySlots board={board} day={day} onOpenShift={setTarget} />
        )}
        {!hasPeople && (
          <EmptyState
            icon="users"
            title={t('shifts.board.noPeopleTitle')}
            message={t('shifts.board.noPeopleMessage')}
          />
        )}
      </Screen>
      {target && targetPerson && (
        <ShiftSheet
          key={target.shiftId}
          board={board}
          targetPerson={targetPerson}
          target={target}
          onOpenShift={setTarget}
          onClose={() => setTarget(undefined)}
        />
      )}
      {sheetName === 'menu' && (
        <BoardMenu shiftMonth={shiftMonth} onOpenSheet={setSheetName} onClose={closeSheet} />
      )}
      {sheetName === 'copy' && (
        <CopySheet board={board} selectedDate={selectedDate} onClose={closeSheet} />
      )}
      {sheetName === 'submissions' && (
        <SubmissionsSheet
          board={board}
          onOpenDeadline={() => setSheetName('deadline')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'deadline' && <DeadlineSheet shiftMonth={shiftMonth} onClose={closeSheet} />}
      {sheetName === 'confirm' && <ConfirmMonthSheet board={board} onClose={closeSheet} />}
    </>
  );
}
