import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useEditMinutesLeft } from '@/hooks/monthly-evaluations/useEditMinutesLeft';
import { useOwnMonthlyEvaluations } from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import { useRosterEntry } from '@/hooks/monthly-evaluations/useMonthlyRoster';
import type { DetailProps } from '@/navigation/ListDetail';
import { addMonths } from '@/utils/dates';
import { getSelectionId, parseSelectionId } from '@/utils/monthlyEvaluations';
import { MonthlyForm } from './MonthlyForm';
import { MonthlyResult } from './MonthlyResult';

function UnavailableScreen({ nameWithoutCriteria: name }: { nameWithoutCriteria?: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={name ?? t('monthlyEvaluations.title')}>
      <EmptyState
        icon="clipboard"
        tone="neutral"
        title={t(
          name
            ? 'monthlyEvaluations.unavailable.noCriteriaTitle'
            : 'monthlyEvaluations.unavailable.title',
        )}
        message={
          name
            ? t('monthlyEvaluations.unavailable.noCriteriaMessage', { name })
            : t('monthlyEvaluations.unavailable.message')
        }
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
          <MonthlyResult evaluation={evaluation} previous={previous} />
        ) : (
          <UnavailableScreen />
        )
      }
    </QueryScreen>
  );
}

function TeamDetail(props: DetailProps & { userId: string; month: string }) {
  const { t } = useTranslation();
  const { query, entry, nextEntry } = useRosterEntry(props.userId, props.month);
  const minutesLeft = useEditMinutesLeft(entry?.evaluation ?? null);

  function renderEntry() {
    if (!entry) return <UnavailableScreen />;
    const { evaluation, criteriaSet, previous } = entry;
    if (evaluation && minutesLeft === 0) {
      return <MonthlyResult evaluation={evaluation} previous={previous} />;
    }
    if (!criteriaSet) return <UnavailableScreen nameWithoutCriteria={entry.userName} />;
    if (!evaluation && !entry.allowedActions.includes('create')) return <UnavailableScreen />;
    return (
      <MonthlyForm
        // The form reads its initial values once, and a refetch can bring what another device saved.
        key={JSON.stringify([evaluation?.scores, evaluation?.note])}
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

export function MonthlyDetail(props: DetailProps) {
  const user = useCurrentUser();
  const selection = parseSelectionId(props.id);
  if (!selection) return <UnavailableScreen />;
  if (selection.userId === user.id) return <OwnDetail month={selection.month} />;
  return <TeamDetail {...props} {...selection} />;
}
