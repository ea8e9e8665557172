import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/SessionContext';
import type { CriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';
import { useStore } from 'zustand';

const statusIcons = { saved: 'check', saving: 'refresh-cw', savedOnDevice: 'smartphone' } as const;

interface DraftNoticesProps {
  set: Schemas['CriteriaSet'];
  draft: CriteriaDraft;
  onOpenHistory(): void;
}

/** Asks the author to settle a conflict with their other device or with a newer version. */
export function DraftNotices({ set, draft, onOpenHistory }: DraftNoticesProps) {
  const { t } = useTranslation();
  const { syncError } = draft;
  return (
    <>
      {syncError?.code === 'criteria_draft_conflict' ? (
        <Banner tone="warning" icon="smartphone" message={getErrorMessage(syncError)}>
          <Button
            variant="secondary"
            isCompact
            label={t('criteria.draft.keepThisDevice')}
            onPress={draft.keepThisDevice}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('criteria.draft.keepOtherDevice')}
            onPress={draft.keepOtherDevice}
          />
        </Banner>
      ) : (
        syncError && <Banner tone="danger" message={getErrorMessage(syncError)} />
      )}
      {draft.isOutdated && (
        <Banner
          tone="warning"
          title={t('criteria.draft.outdatedTitle', {
            authorName: set.authorName,
            version: set.version,
          })}
          message={t('criteria.draft.outdatedMessage')}
        >
          <Button
            variant="secondary"
            isCompact
            label={t('criteria.draft.review')}
            onPress={onOpenHistory}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('criteria.draft.keep')}
            onPress={() => draft.restartWith(draft.criteria)}
          />
        </Banner>
      )}
    </>
  );
}

export function DraftStatus({ draft, detail }: { draft: CriteriaDraft; detail?: string | false }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isServerReachable = useStore(useSession().connection, (state) => state.isServerReachable);
  let status: keyof typeof statusIcons = 'savedOnDevice';
  if (draft.isSynced) status = 'saved';
  else if (isOnline && isServerReachable && !draft.syncError) status = 'saving';
  return (
    <Column gap={2} fill>
      <Hint icon={statusIcons[status]} message={t(`criteria.draft.${status}`)} />
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
