import { useTranslation } from 'react-i18next';
import { PreferenceEditor } from '@/components/shifts/preferences/PreferenceEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useShiftPreference } from '@/hooks/shifts/useShiftPreference';
import { useRouteParams } from '@/navigation/types';

export function ShiftPreferencesScreen() {
  const { t } = useTranslation();
  const query = useShiftPreference(useRouteParams<'ShiftPreferences'>().shiftMonthId);
  return (
    <QueryScreen title={t('shifts.preferences.title')} query={query}>
      {(preference) => (
        <PreferenceEditor
          key={preference.shiftMonthId}
          preference={preference}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
