import { useTranslation } from 'react-i18next';
import { StageBadge } from '@/components/evaluations/StageBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useParticipants } from '@/hooks/periods/useParticipants';
import { usePeriodWrites } from '@/hooks/periods/usePeriods';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

const LISTED_COUNT = 3;

interface ClosePeriodSheetProps {
  period: Schemas['PeriodDetail'];
  onClose(): void;
}

export function ClosePeriodSheet({ period, onClose }: ClosePeriodSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { closePeriod, isSending } = usePeriodWrites();
  const { items = [] } = useParticipants(period.id, { status: 'unfinished', limit: LISTED_COUNT });
  const count = period.evaluationCount - period.doneCount;

  async function confirmClosing() {
    if ((await closePeriod(period)).status !== 'refused') onClose();
  }

  function showUnfinished() {
    onClose();
    navigation.navigate('PeriodPeople', { periodId: period.id, status: 'unfinished' });
  }

  return (
    <Sheet
      title={t('periods.closing.title', { name: period.name })}
      onClose={onClose}
      footer={
        <Button
          label={t('periods.detail.close')}
          icon="lock"
          fill
          isLoading={isSending}
          onPress={confirmClosing}
        />
      }
    >
      {count === 0 ? (
        <Banner tone="success" message={t('periods.closing.allDone')} />
      ) : (
        <>
          <Banner
            tone="warning"
            title={t('periods.closing.unfinished', { count })}
            message={t('periods.closing.unfinishedMessage')}
          />
          <ListGroup>
            {items.map(({ id, userName, stage }) => (
              <ListRow
                key={id}
                title={userName}
                leading={<Avatar name={userName} size={32} />}
                trailing={<StageBadge stage={stage} />}
              />
            ))}
            {count > items.length && (
              <ListRow title={t('periods.closing.seeAll', { count })} onPress={showUnfinished} />
            )}
          </ListGroup>
        </>
      )}
      <Hint message={t('periods.closing.hint')} />
    </Sheet>
  );
}
