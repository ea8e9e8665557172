import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useCheck } from '@/hooks/hygiene/useChecks';
import { formatDate, joinDetails } from '@/utils/format';
import { CheckReport } from './CheckReport';

export function CheckDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useCheck(id);
  const title = t('hygiene.check.title');
  return (
    <QueryScreen title={title} query={query}>
      {(check) => (
        <Screen
          title={formatDate(check.date, 'long')}
          subtitle={joinDetails(title, check.storeName)}
          onRefresh={query.refetch}
        >
          <CheckReport check={check} />
        </Screen>
      )}
    </QueryScreen>
  );
}
