import { useTranslation } from 'react-i18next';
import { EvaluationDetail } from '@/components/evaluations/EvaluationDetail';
import { EvaluationList } from '@/components/evaluations/list/EvaluationList';
import { ListDetail } from '@/navigation/ListDetail';

export function EvaluationsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <EvaluationList {...selection} />}
      renderDetail={(detail) => <EvaluationDetail {...detail} />}
      placeholder={{
        icon: 'award',
        title: t('evaluations.list.select'),
        message: t('evaluations.list.selectMessage'),
      }}
    />
  );
}
