import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import {
  useParticipantWrites,
  useReminders,
  type Participant,
} from '@/hooks/periods/useParticipants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/types';
import { joinDetails } from '@/utils/format';

interface ParticipantMenuProps {
  periodId: string;
  participant: Participant;
  onReassign(): void;
  onClose(): void;
}

export function ParticipantMenu({
  periodId,
  participant,
  onReassign,
  onClose,
}: ParticipantMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { sendReminders } = useReminders(periodId);
  const { cancelEvaluation, restoreEvaluation } = useParticipantWrites(periodId);
  const { id, userName, evaluatorName, stage, allowedActions } = participant;

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('periods.people.cancelTitle', { name: userName }),
      message: t('periods.people.cancelMessage'),
      confirmLabel: t('periods.people.cancel'),
      cancelLabel: t('periods.people.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelEvaluation(participant);
  }

  return (
    <ActionSheet
      title={userName}
      subtitle={joinDetails(participant.storeName, t(`evaluations.stages.${stage}`))}
      onClose={onClose}
      actions={[
        {
          icon: 'file-text',
          title: t('periods.people.open'),
          onPress: () => navigation.push('Evaluations', { selectedId: id }),
        },
        allowedActions.includes('remind') && {
          icon: 'bell',
          tone: 'warning',
          title: t('periods.people.remindNamed', {
            name: stage === 'first' ? evaluatorName : userName,
          }),
          description: isOnline ? undefined : t('common.needsConnection'),
          isDisabled: !isOnline,
          onPress: () => sendReminders([id]),
        },
        allowedActions.includes('reassign') && {
          icon: 'user-check',
          tone: 'violet',
          title: t('periods.people.reassign'),
          description: evaluatorName,
          onPress: onReassign,
        },
        allowedActions.includes('cancel') && {
          icon: 'slash',
          tone: 'danger',
          title: t('periods.people.cancel'),
          onPress: confirmCancellation,
        },
        allowedActions.includes('restore') && {
          icon: 'rotate-ccw',
          tone: 'success',
          title: t('periods.people.restore'),
          onPress: () => restoreEvaluation(participant),
        },
      ]}
    />
  );
}
