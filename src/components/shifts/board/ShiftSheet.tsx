import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { FormSelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import { shiftFormSchema, type ShiftFormValues } from '@/forms/shiftForms';
import { useShiftPreview, useShiftWrites } from '@/hooks/shifts/useShifts';
import { formatDate, formatDuration, joinDetails } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import {
  getPreference,
  suggestPosition,
  suggestRange,
  type Board,
  type BoardPerson,
  type BoardShift,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import { describeShift, isOvernight, type TimeRange } from '@/utils/shifts';
import { TimeRangeFields } from '../TimeRangeFields';
import { preferenceStyles } from '../preferenceStyles';
import { buildPersonOptions, describeAvailability } from './personOptions';
import { PositionField } from './PositionField';
import { RangePresets } from './RangePresets';
import { SameDayShifts } from './SameDayShifts';

interface ShiftSheetProps {
  board: Board;
  targetPerson: BoardPerson;
  target: ShiftTarget;
  onOpenShift(target: ShiftTarget): void;
  onClose(): void;
}

export function ShiftSheet({ board, targetPerson, target, onOpenShift, onClose }: ShiftSheetProps) {
  const { shiftMonth, people, slots, positions } = board;
  const { date } = target;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveShift, removeShift, isSending } = useShiftWrites(shiftMonth.id);
  // Fixed at opening, because saving a reassignment takes the shift out of the row of `targetPerson`.
  const [shift] = useState(() => targetPerson.shifts.find(({ id }) => id === target.shiftId));
  const [id] = useState(() => shift?.id ?? randomUUID());

  const initialRange = shift ?? target.range ?? suggestRange(board, targetPerson, date);
  const form = useForm<ShiftFormValues>({
    resolver: zodResolver(shiftFormSchema),
    defaultValues: {
      userId: targetPerson.id,
      start: initialRange.start,
      end: initialRange.end,
      position: shift?.position ?? suggestPosition(board, targetPerson),
    },
  });
  const [userId, start, end] = useWatch({
    control: form.control,
    name: ['userId', 'start', 'end'],
  });
  const { data: preview } = useShiftPreview({
    id,
    shiftMonthId: shiftMonth.id,
    userId,
    date,
    start,
    end,
  });

  const person = people.find((other) => other.id === userId) ?? targetPerson;
  const preference = getPreference(person, date);

  function applyRange(range: TimeRange) {
    form.setValue('start', range.start);
    form.setValue('end', range.end);
    form.clearErrors();
  }

  const submit = form.handleSubmit(async (values) => {
    playTapHaptic();
    const outcome = await saveShift(
      { id, isNew: !shift, name: person.displayName },
      { ...values, date },
      form,
    );
    if (outcome.status !== 'refused') onClose();
  });

  async function confirmAndRemove(removedShift: BoardShift) {
    const isConfirmed = await confirm({
      title: t('shifts.assign.removeTitle'),
      message: joinDetails(targetPerson.displayName, describeShift(removedShift)),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await removeShift({ person: targetPerson, shift: removedShift });
    if (outcome.status !== 'refused') onClose();
  }

  return (
    <Sheet
      title={person.displayName}
      subtitle={formatDate(date, 'long')}
      onClose={onClose}
      footer={
        <>
          {shift && (
            <Button
              label={t('common.remove')}
              icon="trash-2"
              variant="secondary"
              fill
              isDisabled={isSending}
              onPress={() => confirmAndRemove(shift)}
            />
          )}
          <Button
            label={t(shift ? 'common.save' : 'shifts.assign.submit')}
            fill
            isLoading={isSending}
            onPress={submit}
          />
        </>
      }
    >
      <Row wrap>
        <Badge
          label={describeAvailability(person, date)}
          {...(preference && preferenceStyles[preference.kind])}
        />
        {preview && <Badge label={formatDuration(preview.minuteCount)} icon="clock" />}
        {isOvernight({ start, end }) && (
          <Badge label={t('shifts.overnight')} tone="violet" icon="moon" />
        )}
      </Row>
      <TimeRangeFields control={form.control} />
      <RangePresets
        slots={slots}
        preference={preference}
        value={{ start, end }}
        onChange={applyRange}
      />
      <PositionField control={form.control} positions={positions} />
      {shift && (
        <FormSelectField
          control={form.control}
          name="userId"
          icon="user"
          label={t('shifts.assign.person')}
          options={buildPersonOptions(people, date, {
            range: { start, end },
            selectedId: targetPerson.id,
          })}
        />
      )}
      <SameDayShifts
        person={targetPerson}
        date={date}
        shiftId={id}
        isNew={!shift}
        onOpenShift={onOpenShift}
      />
      {preview && preview.warnings.length > 0 && (
        <Banner
          tone="warning"
          title={joinDetails(
            ...preview.warnings.map((warning) => t(`shifts.assign.warnings.${warning}`)),
          )}
          message={t('shifts.assign.canStillAssign')}
        />
      )}
      {shiftMonth.status === 'confirmed' && (
        <Hint icon="bell" message={t('shifts.assign.notifiesHint')} />
      )}
    </Sheet>
  );
}
