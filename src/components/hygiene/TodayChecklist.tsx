import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useHygieneToday } from '@/hooks/hygiene/useChecks';
import { DayChecklist } from './DayChecklist';
import type { ScreenFrame } from './screenFrame';

interface TodayChecklistProps extends Partial<ScreenFrame> {
  /** The default is the user's own store. */
  storeId?: string | null;
  /** For the locked shared tablet: shows nobody's name or notes, and credits the check to the tablet. */
  isAnonymous?: boolean;
  /** Offered while the store has no template. */
  onSetUp?(): void;
}

interface StoreChecklistProps extends Pick<TodayChecklistProps, 'onSetUp'> {
  storeId: string;
  frame: ScreenFrame;
  isAnonymous: boolean;
}

/** A whole screen. It reads no route and never navigates, so it also works outside a navigator. */
export function TodayChecklist(props: TodayChecklistProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { storeId = user.storeId, isAnonymous = false, onSetUp, ...frameProps } = props;
  const frame = { title: t('hygiene.checklist.title'), ...frameProps };

  if (storeId) {
    return (
      <StoreChecklist
        key={storeId}
        storeId={storeId}
        frame={frame}
        isAnonymous={isAnonymous}
        onSetUp={onSetUp}
      />
    );
  }
  return (
    <Screen {...frame}>
      <EmptyState
        icon="map-pin"
        title={t('hygiene.checklist.noStoreTitle')}
        message={t('hygiene.checklist.noStoreMessage')}
      />
    </Screen>
  );
}

function StoreChecklist({ storeId, ...props }: StoreChecklistProps) {
  const { query, date } = useHygieneToday(storeId);
  const today = getVisibleData(query);
  if (today && date) {
    return <DayChecklist {...props} today={today} date={date} onRefresh={query.refetch} />;
  }
  return (
    <Screen {...props.frame}>
      <QueryFallback query={query} />
    </Screen>
  );
}
