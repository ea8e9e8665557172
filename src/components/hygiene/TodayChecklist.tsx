import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useCheckDraftDates, useHygieneToday, usePendingCheck } from '@/hooks/hygiene/useChecks';
import type { Schemas } from '@/services/api/types';
import { formatDate, joinDetails } from '@/utils/format';
import { ChecklistForm } from './ChecklistForm';
import { CheckReport, PendingCheckReport } from './CheckReport';
import type { ScreenFrame } from './screenFrame';
import { UnsentAnswers } from './UnsentAnswers';

interface TodayChecklistProps extends Partial<ScreenFrame> {
  /** The default is the user's own store. */
  storeId?: string | null;
  /** For the locked shared tablet: shows nobody's name or notes, and credits the check to the tablet. */
  isAnonymous?: boolean;
  /** Offered while the store has no template. */
  onSetUp?(): void;
}

interface StoreChecklistProps extends Pick<TodayChecklistProps, 'onSetUp'> {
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

function StoreChecklist({ storeId, ...props }: StoreChecklistProps & { storeId: string }) {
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

interface DayChecklistProps extends StoreChecklistProps {
  today: Schemas['HygieneToday'];
  date: string;
  onRefresh(): Promise<unknown>;
}

function DayChecklist({ today, date, frame, isAnonymous, onSetUp, onRefresh }: DayChecklistProps) {
  const { t } = useTranslation();
  const { template } = today;
  const draftDates = useCheckDraftDates(template.storeId);
  const pendingCheck = usePendingCheck(template.storeId, date);
  const [earlierDate, setEarlierDate] = useState<string>();

  const check = today.check?.date === date ? today.check : undefined;
  const buildFrame = (shownDate: string) => ({
    ...frame,
    subtitle: joinDetails(template.storeName, formatDate(shownDate, 'withWeekday')),
  });
  const formProps = { today, isAnonymous, onRefresh };

  const isEarlierDraftOpen =
    earlierDate !== undefined &&
    draftDates.includes(earlierDate) &&
    !today.recentChecks.some((recentCheck) => recentCheck.date === earlierDate);
  if (isEarlierDraftOpen) {
    return (
      <ChecklistForm
        {...formProps}
        date={earlierDate}
        frame={{ ...buildFrame(earlierDate), title: t('hygiene.checklist.earlierTitle') }}
      >
        <Banner
          tone="warning"
          icon="clock"
          message={t('hygiene.checklist.lateNotice', { date: formatDate(earlierDate, 'long') })}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('hygiene.checklist.backToToday')}
            onPress={() => setEarlierDate(undefined)}
          />
        </Banner>
      </ChecklistForm>
    );
  }

  const unsentAnswers = draftDates
    .filter((draftDate) => draftDate < date || (draftDate === date && check))
    .map((draftDate) => (
      <UnsentAnswers
        key={draftDate}
        today={today}
        date={draftDate}
        isAnonymous={isAnonymous}
        onFinish={() => setEarlierDate(draftDate)}
      />
    ));

  // The draft stays until its write is answered or queued, which keeps the form up while it is being sent.
  const isOpen = !check && (!pendingCheck || draftDates.includes(date));
  if (isOpen && template.items.length > 0) {
    return (
      <ChecklistForm {...formProps} date={date} frame={buildFrame(date)}>
        {unsentAnswers}
      </ChecklistForm>
    );
  }

  return (
    <Screen {...buildFrame(date)} onRefresh={onRefresh}>
      {unsentAnswers}
      {check && <CheckReport check={check} isAnonymous={isAnonymous} />}
      {!check && pendingCheck && (
        <PendingCheckReport items={template.items} results={pendingCheck.results} />
      )}
      {isOpen ? (
        <EmptyState
          icon="check-square"
          title={t('hygiene.checklist.noTemplateTitle')}
          message={t(`hygiene.checklist.${onSetUp ? 'noTemplateAdmin' : 'noTemplate'}Message`)}
          action={onSetUp && { label: t('hygiene.checklist.setUp'), onPress: onSetUp }}
        />
      ) : (
        <Hint icon="clock" message={t('hygiene.check.nextCheck', { time: template.cutoffTime })} />
      )}
    </Screen>
  );
}
