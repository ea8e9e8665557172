import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useCriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getSetId, getSetName } from '@/utils/criteria';
import { CopySheet } from './CopySheet';
import { CriterionRows } from './CriterionRows';
import { DraftNotices, DraftStatus } from './DraftNotices';
import { EmptySet } from './EmptySet';
import { PreviewSheet } from './PreviewSheet';
import { PublishSheet } from './PublishSheet';
import { SetReader, useVersionCaption } from './SetReader';
import { WeightSummary } from './WeightSummary';

/** From this pane width, the tools are icons in the header and the footer has room for a note. */
const WIDE_PANE_MIN_WIDTH = 480;
/** Below this window height, at normal text size, the weight summary scrolls with the list. */
const PINNED_SUMMARY_MIN_HEIGHT = 700;

interface SetEditorProps {
  set: Schemas['CriteriaSet'];
  onRefresh(): Promise<unknown>;
}

export function SetEditor({ set, onRefresh }: SetEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const draft = useCriteriaDraft(set);
  const versionCaption = useVersionCaption(set);
  const { height, fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const [openSheet, setOpenSheet] = useState<'preview' | 'copy' | 'publish'>();

  const { criteria } = draft;
  const setId = getSetId(set);
  const name = getSetName(set);
  const isEmpty = criteria.length === 0;
  const isWidePane = width >= WIDE_PANE_MIN_WIDTH * fontScale;
  const pinsSummary = height >= PINNED_SUMMARY_MIN_HEIGHT * fontScale;
  const closeSheet = () => setOpenSheet(undefined);
  const openHistory = () => navigation.navigate('CriteriaHistory', { setId });
  const openCriterion = (criterionId: string) =>
    navigation.navigate('Criterion', { setId, criterionId });

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('criteria.draft.discardTitle'),
      message: t('criteria.draft.discardMessage', { name }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await draft.discard();
  }

  // The open sheet waits for the server's first response, after which a queued publish locks the set.
  if (draft.pendingCriteria && openSheet !== 'publish') {
    return <SetReader set={set} pendingCriteria={draft.pendingCriteria} onRefresh={onRefresh} />;
  }

  const tools: { icon: IconName; label: string; onPress(): void }[] = [];
  if (!isEmpty) {
    tools.push(
      { icon: 'eye', label: t('criteria.preview.action'), onPress: () => setOpenSheet('preview') },
      { icon: 'copy', label: t('criteria.copy.action'), onPress: () => setOpenSheet('copy') },
    );
  }
  if (set.version > 0)
    tools.push({ icon: 'clock', label: t('criteria.history.action'), onPress: openHistory });

  const draftCaption =
    set.version > 0
      ? t('criteria.set.draftOverVersion', { version: set.version })
      : t('criteria.set.firstDraft');
  const inProgressNote =
    set.inProgressEvaluationCount > 0 &&
    t('criteria.publish.inProgress', { count: set.inProgressEvaluationCount });
  const summary = !isEmpty && <WeightSummary criteria={criteria} onChange={draft.setCriteria} />;
  const footer = (
    <>
      <DraftStatus draft={draft} detail={isWidePane && inProgressNote} />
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
        onPress={() => setOpenSheet('publish')}
      />
    </>
  );

  return (
    <Column fill onLayout={onLayout}>
      <Screen
        title={name}
        subtitle={draft.exists ? draftCaption : versionCaption}
        actions={isWidePane && tools.map((tool) => <IconButton key={tool.icon} {...tool} />)}
        toolbar={pinsSummary && summary}
        footer={draft.exists && footer}
        onRefresh={onRefresh}
      >
        <DraftNotices set={set} draft={draft} onOpenHistory={openHistory} />
        {!pinsSummary && summary}
        <Column gap={8}>
          {!isWidePane && tools.length > 0 && (
            <ChipRow>
              {tools.map((tool) => (
                <Chip key={tool.icon} {...tool} />
              ))}
            </ChipRow>
          )}
          {isEmpty ? (
            <EmptySet
              onStartWith={draft.setCriteria}
              onAddCriterion={() => openCriterion(randomUUID())}
            />
          ) : (
            <CriterionRows
              criteria={criteria}
              onChange={draft.setCriteria}
              onOpen={openCriterion}
            />
          )}
        </Column>
        {openSheet === 'preview' && <PreviewSheet criteria={criteria} onClose={closeSheet} />}
        {openSheet === 'copy' && <CopySheet set={set} criteria={criteria} onClose={closeSheet} />}
        {openSheet === 'publish' && <PublishSheet set={set} draft={draft} onClose={closeSheet} />}
      </Screen>
    </Column>
  );
}
