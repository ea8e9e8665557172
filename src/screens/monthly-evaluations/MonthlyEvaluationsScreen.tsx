import { useTranslation } from 'react-i18next';
import { MonthlyDetail } from '@/components/monthly-evaluations/MonthlyDetail';
import { MonthlyList } from '@/components/monthly-evaluations/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { ListDetail } from '@/navigation/ListDetail';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

export function MonthlyEvaluationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storeId = useRouteParams<'MonthlyEvaluations'>()?.storeId;
  return (
    <ListDetail
      renderList={(selection) => (
        <Screen title={t('monthlyEvaluations.title')} scrolls={false}>
          <MonthlyList
            {...selection}
            storeId={storeId}
            onStoreChange={(id) => navigation.setParams({ storeId: id })}
          />
        </Screen>
      )}
      renderDetail={(detail) => <MonthlyDetail {...detail} storeId={storeId} />}
      placeholder={{
        icon: 'trending-up',
        title: t('monthlyEvaluations.select'),
        message: t('monthlyEvaluations.selectMessage'),
      }}
    />
  );
}
