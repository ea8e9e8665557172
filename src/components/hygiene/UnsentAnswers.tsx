import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { listReportableAnswers, type CheckFormValues } from '@/forms/hygieneCheckForm';
import { useDraft } from '@/hooks/api/useDraft';
import { getCheckKey, useCheckWrites } from '@/hooks/hygiene/useChecks';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';
import { formatAuthor } from '@/utils/hygiene';

interface UnsentAnswersProps {
  today: Schemas['HygieneToday'];
  date: string;
  isAnonymous: boolean;
  onFinish(): void;
}

/**
 * A draft that is not today's open checklist: its day has ended, or someone else submitted that day's check.
 * The queue returns a refused check to the drafts, so this also covers a 409 that arrives much later.
 */
export function UnsentAnswers({ today, date, isAnonymous, onFinish }: UnsentAnswersProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts } = useSession();
  const draftKey = getCheckKey(today.template.storeId, date);
  const draft = useDraft<CheckFormValues>(draftKey);
  const { reportAnswers, discardAnswers, isSending } = useCheckWrites(today, isAnonymous);
  const existingCheck = today.recentChecks.find((check) => check.date === date);

  // The app can be closed after a check is queued and before its draft is removed.
  const isAlreadySent = draft !== undefined && draft.id === existingCheck?.id;
  useEffect(() => {
    if (isAlreadySent) void drafts.remove(draftKey);
  }, [draftKey, drafts, isAlreadySent]);
  if (!draft || isAlreadySent) return null;

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('hygiene.unsent.discardTitle'),
      message: t('hygiene.unsent.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardAnswers(date);
  }

  const formattedDate = formatDate(date, 'withWeekday');
  const discardButton = (
    <Button isCompact variant="secondary" label={t('common.discard')} onPress={confirmAndDiscard} />
  );

  if (!existingCheck) {
    return (
      <Banner
        tone="warning"
        icon="clock"
        title={t('hygiene.unsent.unfinishedTitle', { date: formattedDate })}
        message={t('hygiene.unsent.unfinishedMessage')}
      >
        <Button isCompact label={t('hygiene.unsent.finish')} onPress={onFinish} />
        {discardButton}
      </Banner>
    );
  }

  const title = t(`hygiene.unsent.${isAnonymous ? 'anonymousDuplicateTitle' : 'duplicateTitle'}`, {
    name: formatAuthor(existingCheck.author),
    date: formattedDate,
  });
  const answers = listReportableAnswers(draft);
  if (answers.length === 0) {
    return (
      <Banner title={title} message={t('hygiene.unsent.nothingToAdd')}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.dismiss')}
          onPress={() => discardAnswers(date)}
        />
      </Banner>
    );
  }

  return (
    <Card edge="warning">
      <Banner
        tone="warning"
        title={title}
        message={t('hygiene.unsent.duplicateMessage', { count: answers.length })}
      />
      {answers.map(({ item, note }) => (
        <Column key={item.id} gap={2}>
          <Text variant="label">{item.label}</Text>
          <Text>{note}</Text>
        </Column>
      ))}
      <Row wrap>
        <Button
          isCompact
          label={t('hygiene.unsent.add')}
          isLoading={isSending}
          onPress={() => reportAnswers(existingCheck.id, draft)}
        />
        {discardButton}
      </Row>
    </Card>
  );
}
