import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useCopyPreview, useShiftWrites, type CopyInput } from '@/hooks/shifts/useShiftBoard';
import { addDays, getWeekStart } from '@/utils/dates';
import { getErrorMessage } from '@/utils/errorMessages';
import { listAssignments, type Board } from '@/utils/shiftBoard';
import { DayCopyFields, listWeekStarts, WeekCopyFields } from './CopyFields';
import { CopyPreview } from './CopyPreview';

const WEEK_DAY_COUNT = 7;

/** From the fullest week to the weeks after it. An empty month starts from the last whole week before it. */
function suggestWeekCopy({ people, shiftMonth: { month } }: Board) {
  const shiftWeeks = listAssignments(people).map(({ shift }) => getWeekStart(shift.date));
  const countShifts = (weekStart: string) =>
    shiftWeeks.filter((other) => other === weekStart).length;
  const weekStarts = listWeekStarts(month);
  const sourceDate = weekStarts.reduce(
    (fullest, weekStart) => (countShifts(weekStart) > countShifts(fullest) ? weekStart : fullest),
    addDays(getWeekStart(`${month}-01`), -WEEK_DAY_COUNT),
  );
  const targetDates = weekStarts.filter((date) => date > sourceDate && countShifts(date) === 0);
  return { dayCount: WEEK_DAY_COUNT, sourceDate, targetDates };
}

interface CopySheetProps {
  board: Board;
  selectedDate: string;
  onClose(): void;
}

export function CopySheet({ board, selectedDate, onClose }: CopySheetProps) {
  const { id, month } = board.shiftMonth;
  const { t } = useTranslation();
  const { copyShifts, isSending } = useShiftWrites(id);
  const [input, setInput] = useState<CopyInput>(() => ({
    ...suggestWeekCopy(board),
    respectsPreferences: true,
  }));
  const preview = useCopyPreview(id, input);
  const Fields = input.dayCount === WEEK_DAY_COUNT ? WeekCopyFields : DayCopyFields;
  const copiedCount = preview.data?.copiedCount ?? 0;

  function changeInput(change: Partial<CopyInput>) {
    const next = { ...input, ...change };
    setInput({ ...next, targetDates: next.targetDates.filter((date) => date !== next.sourceDate) });
  }

  function changeDayCount(dayCount: number) {
    const dayCopy = { dayCount, sourceDate: selectedDate, targetDates: [] };
    changeInput(dayCount === WEEK_DAY_COUNT ? suggestWeekCopy(board) : dayCopy);
  }

  async function submit() {
    const outcome = await copyShifts(input);
    if (outcome.status !== 'refused') onClose();
  }

  function renderPreview() {
    if (input.targetDates.length === 0) return <Hint message={t('shifts.copy.chooseTargets')} />;
    if (preview.data) return <CopyPreview {...preview.data} />;
    if (preview.error) return <Banner tone="danger" message={getErrorMessage(preview.error)} />;
    return (
      preview.isFetching && (
        <Banner tone="neutral" icon="loader" message={t('shifts.copy.previewing')} />
      )
    );
  }

  return (
    <Sheet
      title={t('shifts.copy.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('shifts.copy.submit', { count: copiedCount })}
          fill
          needsConnection
          isDisabled={copiedCount === 0}
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <SegmentedControl
        label={t('shifts.copy.title')}
        options={[
          { value: WEEK_DAY_COUNT, label: t('shifts.copy.units.week') },
          { value: 1, label: t('shifts.copy.units.day') },
        ]}
        value={input.dayCount}
        onChange={changeDayCount}
      />
      <Fields month={month} input={input} onChange={changeInput} />
      <ListGroup>
        <SwitchRow
          title={t('shifts.copy.respectsPreferences')}
          description={t('shifts.copy.respectsPreferencesHint')}
          value={input.respectsPreferences}
          onChange={(respectsPreferences) => changeInput({ respectsPreferences })}
        />
      </ListGroup>
      {renderPreview()}
    </Sheet>
  );
}
