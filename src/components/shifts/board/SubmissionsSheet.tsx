import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { useMonthWrites } from '@/hooks/shifts/useShiftMonths';
import { formatDate, formatTimeAgo } from '@/utils/format';
import type { Board } from '@/utils/shiftBoard';

interface SubmissionsSheetProps {
  board: Board;
  onOpenDeadline(): void;
  onClose(): void;
}

export function SubmissionsSheet({ board, onOpenDeadline, onClose }: SubmissionsSheetProps) {
  const { shiftMonth, people } = board;
  const { submittedCount, memberCount, prefDeadline, remindedAt, timeZone } = shiftMonth;
  const { t } = useTranslation();
  const { remindUnsubmitted, isSending } = useMonthWrites(shiftMonth);
  const unsubmitted = people.filter(
    ({ membership, isSubmitted }) => membership === 'member' && !isSubmitted,
  );
  const canRemind = shiftMonth.allowedActions.includes('remind') && unsubmitted.length > 0;

  async function remind() {
    await remindUnsubmitted();
    onClose();
  }

  return (
    <Sheet
      title={t('shifts.submissions.title')}
      subtitle={t('shifts.preferences.due', { date: formatDate(prefDeadline, 'long') })}
      onClose={onClose}
      footer={
        shiftMonth.status === 'collecting' && (
          <>
            <Button
              label={t('shifts.submissions.closeEarly')}
              variant={canRemind ? 'secondary' : 'primary'}
              fill
              onPress={onOpenDeadline}
            />
            {canRemind && (
              <Button
                label={t('shifts.submissions.remind')}
                fill
                isLoading={isSending}
                onPress={remind}
              />
            )}
          </>
        )
      }
    >
      <ProgressBar
        showsLabel
        label={t('shifts.team.submittedOf', { part: submittedCount, total: memberCount })}
        fraction={submittedCount / memberCount}
      />
      {unsubmitted.length === 0 ? (
        <Banner tone="success" message={t('shifts.submissions.allIn')} />
      ) : (
        <ListGroup title={t('shifts.submissions.missing')}>
          {unsubmitted.map(({ id, displayName }) => (
            <ListRow
              key={id}
              title={displayName}
              leading={<Avatar name={displayName} size={32} />}
            />
          ))}
        </ListGroup>
      )}
      {canRemind && <Hint message={t('shifts.submissions.automatic')} />}
      {remindedAt && (
        <Hint
          icon="bell"
          message={t('shifts.submissions.lastReminded', {
            time: formatTimeAgo(remindedAt, timeZone),
          })}
        />
      )}
    </Sheet>
  );
}
