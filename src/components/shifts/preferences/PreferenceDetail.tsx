import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useShiftPreference } from '@/hooks/shifts/useShiftPreference';
import { PreferenceEditor } from './PreferenceEditor';

/** `id` is the shift month's. */
export function PreferenceDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useShiftPreference(id);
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
