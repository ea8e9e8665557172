import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsMonthPending } from '@/hooks/shifts/useShiftMonths';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import type { BoardSheetName } from './BoardMenu';

interface BoardActionsProps {
  shiftMonth: Schemas['ShiftMonth'];
  onOpenSheet(name: BoardSheetName): void;
}

/** The footer: copying, and the next step of the month's status. */
export function BoardActions({ shiftMonth, onOpenSheet }: BoardActionsProps) {
  const { id, status, allowedActions, submittedCount, memberCount } = shiftMonth;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fill = !useIsWide();
  const isPending = useIsMonthPending(id);
  return (
    <>
      <Button
        label={t('shifts.copy.action')}
        icon="copy"
        variant="secondary"
        onPress={() => onOpenSheet('copy')}
      />
      {status === 'collecting' && (
        <Button
          label={t('shifts.team.submittedOf', { part: submittedCount, total: memberCount })}
          variant="tinted"
          fill={fill}
          onPress={() => onOpenSheet('submissions')}
        />
      )}
      {allowedActions.includes('confirm') && (
        <Button
          label={t('shifts.confirm.action')}
          fill={fill}
          isDisabled={isPending}
          onPress={() => onOpenSheet('confirm')}
        />
      )}
      {status === 'confirmed' && (
        <Button
          label={t('shifts.changes.title')}
          variant="tinted"
          fill={fill}
          onPress={() => navigation.navigate('ShiftChanges', { shiftMonthId: id })}
        />
      )}
    </>
  );
}
