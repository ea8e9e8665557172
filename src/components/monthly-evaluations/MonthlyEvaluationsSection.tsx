import { useState } from 'react';
import { useAppNavigation } from '@/navigation/types';
import { MonthlyList } from './MonthlyList';

/** The "Monthly" part of the evaluation list. Put it in a `Screen` with `scrolls={false}`. */
export function MonthlyEvaluationsSection() {
  const navigation = useAppNavigation();
  const [storeId, setStoreId] = useState<string>();
  return (
    <MonthlyList
      selectedId={undefined}
      storeId={storeId}
      onStoreChange={setStoreId}
      onSelect={(selectedId) => navigation.push('MonthlyEvaluations', { selectedId, storeId })}
    />
  );
}
