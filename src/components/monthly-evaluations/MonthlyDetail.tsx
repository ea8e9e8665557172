import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useEditMinutesLeft } from '@/hooks/monthly-evaluations/useEditMinutesLeft';
import {
  getSelectionId,
  parseSelectionId,
  useOwnMonthlyEvaluations,
  useRosterEntry,
} from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { DetailProps } from '@/navigation/ListDetail';
import { addMonths } from '@/utils/dates';
import { MonthlyForm } from './MonthlyForm';
import { MonthlyResult } from './MonthlyResult';

type MonthlyDetailProps = DetailProps & { storeId: string | undefined };

function UnavailableScreen({ nameWithoutCriteria: name }: { nameWithoutCriteria?: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'monthlyEvaluations' });
  return (
    <Screen title={name ?? t('title')}>
      <EmptyState
        icon="clipboard"
        tone="neutral"
        title={t(name ? 'unavailable.noCriteriaTitle' : 'unavailable.title')}
        message={name ? t('unavailable.noCriteriaMessage', { name }) : t('unavailable.message')}
      />
    </Screen>
  );
}

function OwnDetail({ month }: { month: string }) {
  const { t } = useTranslation();
  const { query, items } = useOwnMonthlyEvaluations();
  const evaluation = items?.find((item) => item.month === month);
  const previous = items?.find((item) => item.month === addMonths(month, -1));
  return (
    <QueryScreen title={t('monthlyEvaluations.title')} query={query}>
      {() =>
        evaluation ? (
          <MonthlyResult evaluation={evaluation} previousScore={previous?.weightedScore} />
        ) : (
          <UnavailableScreen />
        )
      }
    </QueryScreen>
  );
}

function TeamDetail(props: MonthlyDetailProps & { userId: string; month: string }) {
  const { t } = useTranslation();
  const { query, entry, nextEntry } = useRosterEntry(props);
  const minutesLeft = useEditMinutesLeft(entry?.evaluation ?? null);

  function renderEntry() {
    if (!entry) return <UnavailableScreen />;
    const { evaluation, criteriaSet, previous } = entry;
    if (evaluation && minutesLeft === 0) {
      return <MonthlyResult evaluation={evaluation} previousScore={previous?.weightedScore} />;
    }
    if (!criteriaSet) return <UnavailableScreen nameWithoutCriteria={entry.userName} />;
    if (!evaluation && !entry.allowedActions.includes('create')) return <UnavailableScreen />;
    return (
      <MonthlyForm
        entry={entry}
        criteria={criteriaSet.criteria}
        minutesLeft={minutesLeft}
        onClose={props.onClose}
        onNext={nextEntry && (() => props.onSelect(getSelectionId(nextEntry)))}
      />
    );
  }

  return (
    <QueryScreen title={t('monthlyEvaluations.title')} query={query}>
      {renderEntry}
    </QueryScreen>
  );
}

export function MonthlyDetail(props: MonthlyDetailProps) {
  const user = useCurrentUser();
  const selection = parseSelectionId(props.id);
  if (!selection) return <UnavailableScreen />;
  if (selection.userId === user.id) return <OwnDetail month={selection.month} />;
  return <TeamDetail {...props} {...selection} />;
}
