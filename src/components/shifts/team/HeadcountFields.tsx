import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { Text } from '@/components/ui/Text';
import { MAX_HEADCOUNT } from '@/forms/shiftForms';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';
import { weekdays } from '@/utils/weekdays';

interface HeadcountRowProps {
  title: string;
  /** Read by screen readers. The default is `title`. */
  label?: string;
  value: number;
  onChange(count: number): void;
}

function HeadcountRow({ title, label = title, value, onChange }: HeadcountRowProps) {
  return (
    <Row>
      <Text variant="reading" fill>
        {title}
      </Text>
      <NumberStepper label={label} value={value} min={0} max={MAX_HEADCOUNT} onChange={onChange} />
    </Row>
  );
}

/** One headcount for the whole week, or one for each weekday. */
export function HeadcountFields({ control }: { control: Control<Schemas['ShiftSlot']> }) {
  const { t } = useTranslation();
  const { value: headcounts, onChange } = useController({ control, name: 'headcounts' }).field;
  const [variesByWeekday, setVariesByWeekday] = useState(new Set(headcounts).size > 1);
  const maxCount = Math.max(...headcounts);
  const setEveryDay = (count: number) => onChange(headcounts.map(() => count));
  const setOneDay = (dayIndex: number, count: number) =>
    onChange(headcounts.map((other, index) => (index === dayIndex ? count : other)));

  function renderWeekday({ date, index }: (typeof weekdays)[number]) {
    const weekday = formatDate(date, 'weekdayLong');
    return (
      <HeadcountRow
        key={index}
        title={weekday}
        label={t('shifts.setup.headcountOn', { weekday })}
        value={headcounts[index] ?? 0}
        onChange={(count) => setOneDay(index, count)}
      />
    );
  }

  return (
    <Column gap={8}>
      <ListGroup>
        <SwitchRow
          title={t('shifts.setup.variesByWeekday')}
          value={variesByWeekday}
          onChange={(value) => {
            setVariesByWeekday(value);
            if (!value) setEveryDay(maxCount);
          }}
        />
      </ListGroup>
      {variesByWeekday ? (
        weekdays.map(renderWeekday)
      ) : (
        <HeadcountRow title={t('shifts.setup.headcount')} value={maxCount} onChange={setEveryDay} />
      )}
    </Column>
  );
}
