import { useTranslation } from 'react-i18next';
import { ChangeList } from '@/components/criteria/ChangeList';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WeightBar } from '@/components/ui/WeightBar';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useCriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useCriteriaHistory, useCriteriaSet } from '@/hooks/criteria/useCriteriaSets';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { diffCriteria, getSetName } from '@/utils/criteria';
import { formatInstantDate, joinDetails } from '@/utils/format';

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
  const { companyTimeZone } = useCurrentUser();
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

  function renderEntry(entry: HistoryEntry, index: number) {
    const { version, authorName, publishedAt, criteria } = entry;
    const isInUse = index === 0;
    return (
      <Card edge={isInUse ? 'success' : undefined}>
        <Row gap={12}>
          <Avatar name={authorName} />
          <Column gap={0} fill>
            <Text role="heading" variant="cardTitle">
              {t('criteria.version', { version })}
            </Text>
            <Text variant="caption" color="secondary">
              {joinDetails(authorName, formatInstantDate(publishedAt, companyTimeZone))}
            </Text>
          </Column>
          {isInUse && <Badge tone="success" label={t('criteria.history.inUse')} />}
        </Row>
        <WeightBar items={criteria} />
        <ChangeList diff={diffCriteria(entries[index + 1]?.criteria ?? [], criteria)} />
        {!isInUse && canRestore && (
          <Row>
            <Button
              variant="tinted"
              isCompact
              icon="rotate-ccw"
              label={t('criteria.history.restore')}
              accessibilityLabel={t('criteria.history.restoreVersion', { version })}
              onPress={() => restoreVersion(entry)}
            />
          </Row>
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('criteria.history.title')} subtitle={getSetName(set)} scrolls={false}>
      <QueryList
        query={query}
        // The last loaded version is compared with the first of the next page, so it waits for that page.
        items={query.hasNextPage ? entries.slice(0, -1) : entries}
        getKey={({ version }) => String(version)}
        renderItem={renderEntry}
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
