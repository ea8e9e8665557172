import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { CriterionEditor } from '@/components/criteria/CriterionEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCriteriaSet } from '@/hooks/criteria/useCriteriaSets';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

export function CriterionScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setId, criterionId } = useRouteParams<'Criterion'>();
  return (
    <QueryScreen title={t('criteria.criterion.editTitle')} query={useCriteriaSet(setId)}>
      {(set) => (
        <CriterionEditor
          key={criterionId}
          set={set}
          criterionId={criterionId}
          onAddAnother={() => navigation.setParams({ criterionId: randomUUID() })}
          onClose={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
