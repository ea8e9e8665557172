import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { FormSelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import { shiftFormSchema, type ShiftFormValues } from '@/forms/shiftForms';
import { useShiftPreview, useShiftWrites } from '@/hooks/shifts/useShiftBoard';
import { formatDate, formatDuration, joinDetails } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import {
  getPreference,
  listShiftsOn,
  suggestRange,
  type Board,
  type BoardPerson,
  type BoardShift,
  type ShiftTarget,
} from '@/utils/shiftBoard';
import {
  describeShift,
  formatTimeRange,
  getAvailableRange,
  isOvernight,
  type TimeRange,
} from '@/utils/shifts';
import { ChipGroup } from '../ChipGroup';
import { TimeRangeFields } from '../TimeRangeFields';
import { preferenceStyles } from '../tones';
import { buildPersonOptions, describeAvailability } from './personOptions';
import { PositionField } from './PositionField';

interface ShiftSheetProps {
  board: Board;
  /** The person of `target`. */
  owner: BoardPerson;
  target: ShiftTarget;
  onOpenShift(target: ShiftTarget): void;
  onClose(): void;
}

export function ShiftSheet({ board, owner, target, onOpenShift, onClose }: ShiftSheetProps) {
  const { shiftMonth, people, slots, positions } = board;
  const { date } = target;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { saveShift, removeShift, isSending } = useShiftWrites(shiftMonth.id);
  // Fixed at opening, because saving a reassignment takes the shift out of the owner's row.
  const [shift] = useState(() => owner.shifts.find(({ id }) => id === target.shiftId));
  const [id] = useState(() => shift?.id ?? randomUUID());

  const initialRange = shift ?? target.range ?? suggestRange(board, owner, date);
  const form = useForm<ShiftFormValues>({
    resolver: zodResolver(shiftFormSchema),
    defaultValues: {
      userId: owner.id,
      start: initialRange.start,
      end: initialRange.end,
      position: shift?.position ?? owner.lastPosition ?? positions[0] ?? '',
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

  const person = people.find((other) => other.id === userId) ?? owner;
  const preference = getPreference(person, date);
  const offeredRange = getAvailableRange(preference);
  const presets = [
    offeredRange ? [{ ...offeredRange, name: t('shifts.assign.preference') }] : [],
    slots,
  ].flat();
  const otherShifts = listShiftsOn(owner, date).filter((other) => other.id !== id);
  const notice =
    shiftMonth.status === 'confirmed' &&
    t('shifts.assign.notifiesHint', { name: person.displayName });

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

  async function remove(removedShift: BoardShift) {
    const isConfirmed = await confirm({
      title: t('shifts.assign.removeTitle'),
      message: joinDetails(owner.displayName, describeShift(removedShift)),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await removeShift({ person: owner, shift: removedShift });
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
              onPress={() => remove(shift)}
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
      {presets.length > 0 && (
        <ChipGroup>
          {presets.map((preset, index) => (
            <Chip
              key={index}
              label={preset.name}
              isSelected={preset.start === start && preset.end === end}
              onPress={() => applyRange(preset)}
            />
          ))}
        </ChipGroup>
      )}
      <PositionField control={form.control} positions={positions} />
      {shift && (
        <FormSelectField
          control={form.control}
          name="userId"
          icon="user"
          label={t('shifts.assign.person')}
          options={buildPersonOptions(people, date, owner.id)}
        />
      )}
      {(shift || otherShifts.length > 0) && (
        <ChipGroup>
          {otherShifts.map((other) => (
            <Chip
              key={other.id}
              label={t('shifts.assign.alsoWorks', { range: formatTimeRange(other) })}
              icon="edit-2"
              onPress={() => onOpenShift({ userId: owner.id, date, shiftId: other.id })}
            />
          ))}
          {shift && owner.membership === 'member' && (
            <Chip
              label={t('shifts.assign.addAnother')}
              icon="plus"
              onPress={() => onOpenShift({ userId: owner.id, date })}
            />
          )}
        </ChipGroup>
      )}
      {preview && preview.warnings.length > 0 && (
        <Banner
          tone="warning"
          title={joinDetails(
            ...preview.warnings.map((warning) => t(`shifts.assign.warnings.${warning}`)),
          )}
          message={t('shifts.assign.canStillAssign')}
        />
      )}
      {notice && <Hint icon="bell" message={notice} />}
    </Sheet>
  );
}
