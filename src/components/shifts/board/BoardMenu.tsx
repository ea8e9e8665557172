import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useMonthWrites } from '@/hooks/shifts/useShiftMonths';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatMonth } from '@/utils/format';

export type BoardSheetName = 'menu' | 'copy' | 'submissions' | 'deadline' | 'confirm';

interface BoardMenuProps {
  shiftMonth: Schemas['ShiftMonth'];
  onOpenSheet(name: BoardSheetName): void;
  onClose(): void;
}

export function BoardMenu({ shiftMonth, onOpenSheet, onClose }: BoardMenuProps) {
  const { id, storeId, status, allowedActions, submittedCount, memberCount } = shiftMonth;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { deleteMonth } = useMonthWrites(shiftMonth);
  const month = formatMonth(shiftMonth.month);

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('shifts.board.deleteTitle', { month }),
      message: t('shifts.board.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteMonth()).status !== 'refused') navigation.goBack();
  }

  return (
    <ActionSheet
      title={month}
      subtitle={shiftMonth.storeName}
      onClose={onClose}
      actions={[
        {
          title: t('shifts.submissions.title'),
          description: t('shifts.team.submittedOf', { part: submittedCount, total: memberCount }),
          icon: 'inbox',
          tone: 'violet',
          onPress: () => onOpenSheet('submissions'),
        },
        allowedActions.includes('moveDeadline') && {
          title: t('shifts.deadline.title'),
          description: formatDate(shiftMonth.prefDeadline, 'long'),
          icon: 'calendar',
          onPress: () => onOpenSheet('deadline'),
        },
        status === 'collecting' && {
          title: t('shifts.confirm.action'),
          description: t('shifts.confirm.stillCollecting'),
          icon: 'send',
          tone: 'neutral',
          onPress: () => onOpenSheet('deadline'),
        },
        status === 'confirmed' && {
          title: t('shifts.changes.title'),
          icon: 'bell',
          tone: 'warning',
          onPress: () => navigation.navigate('ShiftChanges', { shiftMonthId: id }),
        },
        {
          title: t('shifts.setup.title'),
          description: t('shifts.setup.description'),
          icon: 'sliders',
          onPress: () => navigation.navigate('ShiftSetup', { storeId }),
        },
        allowedActions.includes('delete') && {
          title: t('shifts.board.deleteMonth'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
