import { useTranslation } from 'react-i18next';
import { PeriodDetail } from '@/components/periods/PeriodDetail';
import { PeriodList } from '@/components/periods/PeriodList';
import { ListDetail } from '@/navigation/ListDetail';

export function PeriodsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <PeriodList {...selection} />}
      renderDetail={(detail) => <PeriodDetail {...detail} />}
      placeholder={{
        icon: 'calendar',
        title: t('periods.select'),
        message: t('periods.selectMessage'),
      }}
    />
  );
}
