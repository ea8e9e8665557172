import { NextShiftCard } from '@/components/shifts/NextShiftCard';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getShiftPhase } from '@/utils/shifts';

/** Shows the first of `shifts` that has not ended, or nothing. */
export function UpcomingShift({ shifts }: { shifts: Schemas['HomeShift'][] }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const shift = shifts.find((candidate) => getShiftPhase(candidate, now) !== 'past');
  return (
    shift && (
      <NextShiftCard
        shift={shift}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'ShiftsTab', params: { view: 'mine' } })
        }
      />
    )
  );
}
