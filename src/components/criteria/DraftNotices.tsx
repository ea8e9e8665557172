import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import type { Schemas } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';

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
