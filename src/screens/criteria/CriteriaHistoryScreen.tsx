import { useTranslation } from 'react-i18next';
import { VersionCard } from '@/components/criteria/VersionCard';
import { QueryList } from '@/components/ui/QueryList';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useCriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useCriteriaHistory, useCriteriaSet } from '@/hooks/criteria/useCriteriaSets';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getSetName } from '@/utils/criteria';

type HistoryEntry = Schemas['CriteriaHistoryEntry'];

function VersionHistory({
  set,
  history,
}: {
  set: Schemas['CriteriaSet'];
  history: ReturnType<typeof useCriteriaHistory>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const draft = useCriteriaDraft(set);
  const { query, items: entries = [] } = history;
  const canRestore = set.allowedActions.includes('edit') && !draft.pendingCriteria;

  async function restoreVersion({ version, criteria }: HistoryEntry) {
    const isConfirmed =
      !draft.hasChanges ||
      (await confirm({
        title: t('criteria.history.replaceTitle'),
        message: t('criteria.history.replaceMessage', { version }),
        confirmLabel: t('criteria.history.replace'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    draft.restartWith(criteria);
    showToast(t('criteria.history.restored', { version }));
    navigation.goBack();
  }

  return (
    <Screen title={t('criteria.history.title')} subtitle={getSetName(set)} scrolls={false}>
      <QueryList
        query={query}
        // The last loaded version is compared with the first of the next page, so it waits for that page.
        items={query.hasNextPage ? entries.slice(0, -1) : entries}
        getKey={({ version }) => String(version)}
        renderItem={(entry, index) => (
          <VersionCard
            entry={entry}
            previousCriteria={entries[index + 1]?.criteria ?? []}
            isInUse={index === 0}
            onRestore={canRestore && index > 0 ? () => restoreVersion(entry) : undefined}
          />
        )}
        empty={{
          icon: 'clock',
          title: t('criteria.history.emptyTitle'),
          message: t('criteria.history.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function CriteriaHistoryScreen() {
  const { t } = useTranslation();
  const { setId } = useRouteParams<'CriteriaHistory'>();
  const history = useCriteriaHistory(setId);
  return (
    <QueryScreen title={t('criteria.history.title')} query={useCriteriaSet(setId)}>
      {(set) => <VersionHistory set={set} history={history} />}
    </QueryScreen>
  );
}
