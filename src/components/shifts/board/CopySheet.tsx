import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useCopyPreview, useShiftWrites, type CopyInput } from '@/hooks/shifts/useShifts';
import { getErrorMessage } from '@/utils/errorMessages';
import type { Board } from '@/utils/shiftBoard';
import { suggestWeekCopy, WEEK_DAY_COUNT } from '@/utils/shiftCopy';
import { DayCopyFields, WeekCopyFields } from './CopyFields';
import { CopyPreview } from './CopyPreview';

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
