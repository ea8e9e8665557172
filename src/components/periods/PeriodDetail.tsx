import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { useReminders, type ParticipantFilter } from '@/hooks/periods/useParticipants';
import { getPeriodRecordKey, usePeriod } from '@/hooks/periods/usePeriods';
import type { DetailProps } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatPeriodDates } from '@/utils/periods';
import { PeriodFigures } from './PeriodFigures';
import { PeriodMenu } from './PeriodMenu';
import { PeriodSections } from './PeriodSections';
import { StoreProgressCard } from './StoreProgressCard';

type Period = Schemas['PeriodDetail'];

function RemindLateButton({ periodId }: { periodId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { sendReminders, isReminding } = useReminders(periodId);

  async function remindLatePeople() {
    const isConfirmed = await confirm({
      title: t('periods.detail.remindTitle'),
      message: t('periods.detail.remindMessage'),
      confirmLabel: t('periods.people.remind'),
    });
    if (isConfirmed) await sendReminders();
  }

  return (
    <Button
      label={t('periods.detail.remindLate')}
      icon="bell"
      fill
      needsConnection
      isLoading={isReminding}
      onPress={remindLatePeople}
    />
  );
}

export function PeriodDetail({ id, onClose }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePeriod(id);
  const isPending = useIsPending(getPeriodRecordKey(id));
  const openPeople = (filter: ParticipantFilter) =>
    navigation.navigate('PeriodPeople', { periodId: id, ...filter });

  function renderFooter({ allowedActions, evaluationCount, overdueCount }: Period) {
    if (evaluationCount === 0 && allowedActions.includes('enroll')) {
      return (
        <Button
          label={t('periods.detail.start')}
          trailingIcon="arrow-right"
          fill
          onPress={() => navigation.navigate('PeriodEnrollment', { periodId: id })}
        />
      );
    }
    const canRemind = overdueCount > 0 && allowedActions.includes('remind');
    return canRemind && <RemindLateButton periodId={id} />;
  }

  function renderHeader(period: Period) {
    return (
      <>
        {period.status === 'closed' && (
          <Banner tone="neutral" icon="lock" message={t('periods.detail.closed')} />
        )}
        {period.evaluationCount + period.cancelledCount > 0 && (
          <PeriodFigures period={period} onOpen={openPeople} />
        )}
        <PeriodSections period={period} />
        {period.stores.length > 0 && <SectionHeader title={t('periods.detail.byStore')} />}
      </>
    );
  }

  return (
    <QueryScreen title={t('periods.title')} query={query}>
      {(period) => (
        <Screen
          title={period.name}
          subtitle={formatPeriodDates(period)}
          scrolls={false}
          actions={
            <>
              {isPending && <PendingBadge />}
              <PeriodMenu period={period} onDeleted={onClose} />
            </>
          }
          footer={renderFooter(period)}
        >
          <QueryList
            query={query}
            items={period.stores}
            getKey={({ store }) => store?.id ?? ''}
            header={renderHeader(period)}
            empty={{
              icon: 'users',
              title: t('periods.detail.notStartedTitle'),
              message: t(
                period.allowedActions.includes('enroll')
                  ? 'periods.detail.notStartedMessage'
                  : 'periods.detail.noTeamMessage',
              ),
            }}
            renderItem={(progress) => <StoreProgressCard progress={progress} onOpen={openPeople} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
