import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useCriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatVersionCaption, getSetId, getSetName } from '@/utils/criteria';
import { CopySheet } from './CopySheet';
import { CriterionRows } from './CriterionRows';
import { DraftFooter } from './DraftFooter';
import { DraftNotices } from './DraftNotices';
import { EmptySet } from './EmptySet';
import { PreviewSheet } from './PreviewSheet';
import { PublishSheet } from './PublishSheet';
import { SetReader } from './SetReader';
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
  const { companyTimeZone } = useCurrentUser();
  const draft = useCriteriaDraft(set);
  const { height, fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const [openSheet, setOpenSheet] = useState<'preview' | 'copy' | 'publish'>();

  const { criteria } = draft;
  const setId = getSetId(set);
  const isEmpty = criteria.length === 0;
  const isWidePane = width >= WIDE_PANE_MIN_WIDTH * fontScale;
  const pinsSummary = height >= PINNED_SUMMARY_MIN_HEIGHT * fontScale;
  const closeSheet = () => setOpenSheet(undefined);
  const openHistory = () => navigation.navigate('CriteriaHistory', { setId });
  const openCriterion = (criterionId: string) =>
    navigation.navigate('Criterion', { setId, criterionId });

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
  const summary = !isEmpty && <WeightSummary criteria={criteria} onChange={draft.setCriteria} />;

  return (
    <Column fill onLayout={onLayout}>
      <Screen
        title={getSetName(set)}
        subtitle={draft.exists ? draftCaption : formatVersionCaption(set, companyTimeZone)}
        actions={isWidePane && tools.map((tool) => <IconButton key={tool.icon} {...tool} />)}
        toolbar={pinsSummary && summary}
        footer={
          draft.exists && (
            <DraftFooter
              set={set}
              draft={draft}
              isWidePane={isWidePane}
              onPublish={() => setOpenSheet('publish')}
            />
          )
        }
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
