import { PreferenceDetail } from '@/components/shifts/preferences/PreferenceDetail';
import { useRouteParams } from '@/navigation/types';

export function ShiftPreferencesScreen() {
  return <PreferenceDetail id={useRouteParams<'ShiftPreferences'>().shiftMonthId} />;
}
