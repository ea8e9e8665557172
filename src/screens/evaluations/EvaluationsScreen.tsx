import { useTranslation } from 'react-i18next';
import { EvaluationDetail } from '@/components/evaluations/EvaluationDetail';
import { EvaluationList } from '@/components/evaluations/list/EvaluationList';
import { MonthlyDetail } from '@/components/monthly-evaluations/MonthlyDetail';
import { ListDetail } from '@/navigation/ListDetail';
import { parseSelectionId } from '@/utils/monthlyEvaluations';

export function EvaluationsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <EvaluationList {...selection} />}
      renderDetail={(detail) =>
        parseSelectionId(detail.id) ? (
          <MonthlyDetail {...detail} />
        ) : (
          <EvaluationDetail {...detail} />
        )
      }
      placeholder={{
        icon: 'award',
        title: t('evaluations.list.select'),
        message: t('evaluations.list.selectMessage'),
      }}
    />
  );
}
