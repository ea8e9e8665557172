import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { createSlotFormSchema, MAX_HEADCOUNT } from '@/forms/shiftForms';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';
import { TimeRangeFields } from '../TimeRangeFields';
import { weekdays } from './weekdays';

type Slot = Schemas['ShiftSlot'];

function HeadcountFields({ control }: { control: Control<Slot> }) {
  const { t } = useTranslation();
  const { value: headcounts, onChange } = useController({ control, name: 'headcounts' }).field;
  const [variesByWeekday, setVariesByWeekday] = useState(new Set(headcounts).size > 1);
  const setEveryDay = (count: number) => onChange(headcounts.map(() => count));

  const renderStepper = (
    name: string,
    label: string,
    value: number,
    setValue: (count: number) => void,
  ) => (
    <Row key={name}>
      <Text variant="reading" fill>
        {name}
      </Text>
      <NumberStepper label={label} value={value} min={0} max={MAX_HEADCOUNT} onChange={setValue} />
    </Row>
  );

  return (
    <Column gap={8}>
      <ListGroup>
        <SwitchRow
          title={t('shifts.setup.variesByWeekday')}
          value={variesByWeekday}
          onChange={(value) => {
            setVariesByWeekday(value);
            if (!value) setEveryDay(Math.max(...headcounts));
          }}
        />
      </ListGroup>
      {variesByWeekday
        ? weekdays.map(({ date, index }) => {
            const weekday = formatDate(date, 'weekdayLong');
            return renderStepper(
              weekday,
              t('shifts.setup.headcountOn', { weekday }),
              headcounts[index] ?? 0,
              (count) =>
                onChange(
                  headcounts.map((other, otherIndex) => (otherIndex === index ? count : other)),
                ),
            );
          })
        : renderStepper(
            t('shifts.setup.headcount'),
            t('shifts.setup.headcount'),
            Math.max(...headcounts),
            setEveryDay,
          )}
    </Column>
  );
}

interface SlotSheetProps {
  /** Absent for a new slot. */
  slot: Slot | undefined;
  takenNames: string[];
  onSave(slot: Slot): Promise<void>;
  onRemove(slot: Slot): void;
  onClose(): void;
}

export function SlotSheet({ slot, takenNames, onSave, onRemove, onClose }: SlotSheetProps) {
  const { t } = useTranslation();
  const form = useForm<Slot>({
    resolver: zodResolver(createSlotFormSchema(takenNames)),
    defaultValues: slot ?? {
      name: '',
      start: '11:00',
      end: '15:00',
      headcounts: weekdays.map(() => 2),
    },
  });
  return (
    <Sheet
      title={t(slot ? 'shifts.setup.editSlot' : 'shifts.setup.addSlot')}
      onClose={onClose}
      footer={
        <>
          {slot && (
            <Button
              label={t('common.remove')}
              variant="secondary"
              fill
              onPress={() => onRemove(slot)}
            />
          )}
          <Button
            label={t('common.save')}
            fill
            isLoading={form.formState.isSubmitting}
            onPress={form.handleSubmit((values) => onSave(values))}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('shifts.setup.slotName')}
        autoCapitalize="words"
      />
      <TimeRangeFields control={form.control} />
      <HeadcountFields control={form.control} />
    </Sheet>
  );
}
