import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import type { CriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useIsServerReachable } from '@/hooks/useIsServerReachable';
import type { Schemas } from '@/services/api/types';
import { getSetName } from '@/utils/criteria';

const statusIcons = { saved: 'check', saving: 'refresh-cw', savedOnDevice: 'smartphone' } as const;

interface DraftFooterProps {
  set: Schemas['CriteriaSet'];
  draft: CriteriaDraft;
  isWidePane: boolean;
  onPublish(): void;
}

function DraftStatusHint({ draft }: { draft: CriteriaDraft }) {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const unsyncedStatus = isServerReachable && !draft.syncError ? 'saving' : 'savedOnDevice';
  const status = draft.isSynced ? 'saved' : unsyncedStatus;
  return <Hint icon={statusIcons[status]} message={t(`criteria.draft.${status}`)} />;
}

export function DraftFooter({ set, draft, isWidePane, onPublish }: DraftFooterProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const count = set.inProgressEvaluationCount;

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('criteria.draft.discardTitle'),
      message: t('criteria.draft.discardMessage', { name: getSetName(set) }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await draft.discard();
  }

  return (
    <>
      <Column gap={2} fill>
        <DraftStatusHint draft={draft} />
        {isWidePane && count > 0 && (
          <Text variant="caption" color="secondary">
            {t('criteria.publish.inProgress', { count })}
          </Text>
        )}
      </Column>
      {isWidePane ? (
        <Button
          variant="secondary"
          label={t('common.discard')}
          accessibilityLabel={t('criteria.draft.discard')}
          onPress={discardDraft}
        />
      ) : (
        <IconButton
          variant="secondary"
          icon="trash-2"
          label={t('criteria.draft.discard')}
          onPress={discardDraft}
        />
      )}
      <Button
        label={t('criteria.publish.action')}
        isDisabled={draft.isOutdated || !draft.hasChanges}
        onPress={onPublish}
      />
    </>
  );
}
