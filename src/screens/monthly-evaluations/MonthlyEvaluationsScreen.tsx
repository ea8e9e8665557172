import { useTranslation } from 'react-i18next';
import { MonthlyDetail } from '@/components/monthly-evaluations/MonthlyDetail';
import { MonthlyList } from '@/components/monthly-evaluations/MonthlyList';
import { Screen } from '@/components/ui/Screen';
import { ListDetail } from '@/navigation/ListDetail';

export function MonthlyEvaluationsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => (
        <Screen title={t('monthlyEvaluations.title')} scrolls={false}>
          <MonthlyList {...selection} />
        </Screen>
      )}
      renderDetail={(detail) => <MonthlyDetail {...detail} />}
      placeholder={{
        icon: 'trending-up',
        title: t('monthlyEvaluations.select'),
        message: t('monthlyEvaluations.selectMessage'),
      }}
    />
  );
}
