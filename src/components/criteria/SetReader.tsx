import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { WeightBar } from '@/components/ui/WeightBar';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { formatVersionCaption, getSetName, type Criterion } from '@/utils/criteria';
import { CriterionCardList } from './CriterionCard';

interface SetReaderProps {
  set: Schemas['CriteriaSet'];
  /** A version whose publish is waiting in the queue. It is shown in place of the published one. */
  pendingCriteria?: Criterion[];
  onRefresh(): Promise<unknown>;
}

export function SetReader({ set, pendingCriteria, onRefresh }: SetReaderProps) {
  const { t } = useTranslation();
  const { companyTimeZone } = useCurrentUser();
  const criteria = pendingCriteria ?? set.criteria;
  return (
    <Screen
      title={getSetName(set)}
      subtitle={
        pendingCriteria
          ? t('criteria.version', { version: set.version + 1 })
          : formatVersionCaption(set, companyTimeZone)
      }
      actions={pendingCriteria && <PendingBadge />}
      onRefresh={onRefresh}
    >
      {pendingCriteria && (
        <Banner tone="warning" icon="clock" message={t('criteria.set.pendingPublish')} />
      )}
      {criteria.length === 0 ? (
        <EmptyState
          icon="target"
          title={t('criteria.set.emptyTitle')}
          message={t('criteria.set.emptyReadOnlyMessage')}
        />
      ) : (
        <>
          <WeightBar items={criteria} />
          <CriterionCardList criteria={criteria} />
        </>
      )}
    </Screen>
  );
}
