import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCheckDraftDates, usePendingCheck } from '@/hooks/hygiene/useChecks';
import type { Schemas } from '@/services/api/types';
import { formatDate, joinDetails } from '@/utils/format';
import { ChecklistForm } from './ChecklistForm';
import { CheckReport, PendingCheckReport } from './CheckReport';
import { dayStyles } from './dayStyles';
import type { ScreenFrame } from './screenFrame';
import { UnsentAnswers } from './UnsentAnswers';

interface DayChecklistProps {
  frame: ScreenFrame;
  today: Schemas['HygieneToday'];
  date: string;
  isAnonymous: boolean;
  onSetUp?(): void;
  onRefresh(): Promise<unknown>;
}

/** The form of `date` or of an earlier draft, or the report once that day's check is queued or submitted. */
export function DayChecklist(props: DayChecklistProps) {
  const { today, date, frame, isAnonymous, onSetUp, onRefresh } = props;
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
        {today.isClosed && today.date === date && (
          <Banner
            icon={dayStyles.closed.icon}
            title={t('hygiene.checklist.closedTitle')}
            message={t('hygiene.checklist.closedMessage')}
          />
        )}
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
