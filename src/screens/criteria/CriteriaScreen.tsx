import { useTranslation } from 'react-i18next';
import { CoveragePane } from '@/components/criteria/CoveragePane';
import { SetEditor } from '@/components/criteria/SetEditor';
import { SetReader } from '@/components/criteria/SetReader';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCriteriaSet } from '@/hooks/criteria/useCriteriaSets';
import { ListDetail } from '@/navigation/ListDetail';

function SetPane({ setId }: { setId: string }) {
  const { t } = useTranslation();
  const query = useCriteriaSet(setId);
  return (
    <QueryScreen title={t('criteria.title')} query={query}>
      {(set) =>
        set.allowedActions.includes('edit') ? (
          <SetEditor set={set} onRefresh={query.refetch} />
        ) : (
          <SetReader set={set} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}

export function CriteriaScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      listShare={0.395}
      renderList={(selection) => <CoveragePane {...selection} />}
      renderDetail={({ id }) => <SetPane setId={id} />}
      placeholder={{
        icon: 'target',
        title: t('criteria.coverage.selectTitle'),
        message: t('criteria.coverage.selectMessage'),
      }}
    />
  );
}
