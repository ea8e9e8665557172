import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/Button';
import { useConfirm } from '@/contexts/FeedbackContext';
import { usePeriodWrites } from '@/hooks/periods/usePeriods';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { ClosePeriodSheet } from './ClosePeriodSheet';

interface PeriodMenuProps {
  period: Schemas['PeriodDetail'];
  onDeleted(): void;
}

/** The header's menu button. It renders nothing for someone who may not change the period. */
export function PeriodMenu({ period, onDeleted }: PeriodMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { reopenPeriod, deletePeriod } = usePeriodWrites();
  const [openSheet, setOpenSheet] = useState<'menu' | 'close'>();
  const { id: periodId, name, excludedCount } = period;

  const confirmAction = (action: 'reopen' | 'delete') =>
    confirm({
      title: t(`periods.detail.${action}Title`, { name }),
      message: t(`periods.detail.${action}Message`),
      confirmLabel: t(`periods.detail.${action}`),
      isDestructive: action === 'delete',
    });

  async function confirmReopening() {
    if (await confirmAction('reopen')) await reopenPeriod(period);
  }

  async function confirmDeletion() {
    if (!(await confirmAction('delete'))) return;
    if ((await deletePeriod(period)).status !== 'refused') onDeleted();
  }

  const actionsByName: Partial<Record<(typeof period.allowedActions)[number], SheetAction>> = {
    edit: {
      icon: 'edit-2',
      title: t('periods.form.editTitle'),
      onPress: () => navigation.navigate('PeriodForm', { periodId }),
    },
    enroll: {
      icon: 'user-plus',
      title: t('periods.detail.addMissing'),
      description:
        excludedCount > 0 ? t('periods.detail.excluded', { count: excludedCount }) : undefined,
      onPress: () => navigation.navigate('PeriodEnrollment', { periodId }),
    },
    close: {
      icon: 'lock',
      tone: 'neutral',
      title: t('periods.detail.close'),
      onPress: () => setOpenSheet('close'),
    },
    reopen: { icon: 'unlock', title: t('periods.detail.reopen'), onPress: confirmReopening },
    delete: {
      icon: 'trash-2',
      tone: 'danger',
      title: t('periods.detail.delete'),
      onPress: confirmDeletion,
    },
  };
  const actions = period.allowedActions.flatMap((action) => actionsByName[action] ?? []);
  if (actions.length === 0) return null;

  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet title={name} actions={actions} onClose={closeSheet} />}
      {openSheet === 'close' && <ClosePeriodSheet period={period} onClose={closeSheet} />}
    </>
  );
}
