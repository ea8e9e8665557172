import { useTranslation } from 'react-i18next';
import { Badge, DueBadge, PendingBadge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Card, ItemCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import {
  useEvaluationPages,
  usePendingTransition,
  usePrefetchEvaluation,
} from '@/hooks/evaluations/useEvaluations';
import { useToday } from '@/hooks/useNow';
import type { Selection } from '@/navigation/ListDetail';
import { isInProgress, type EvaluationSummary } from '@/utils/evaluationSteps';
import { joinDetails } from '@/utils/format';
import { formatWaitingTitle } from '../evaluationStatus';
import { StageStepper } from '../frame/StageStepper';
import { EvaluationBadges } from './EvaluationBadges';
import { GroupHeading } from './GroupHeading';

interface OwnCardProps {
  evaluation: EvaluationSummary;
  isSelected: boolean;
  onPress(): void;
}

function InProgressCard({ evaluation, ...cardProps }: OwnCardProps) {
  const { t } = useTranslation();
  const today = useToday(useCurrentUser().companyTimeZone);
  const isPending = usePendingTransition(evaluation) !== undefined;
  const { id, stage, dueDate, returnReason } = evaluation;
  const isOwnTurn = !isPending && (stage === 'goals' || stage === 'self');
  usePrefetchEvaluation(id);

  function getStatusText() {
    if (isPending) return t('evaluations.status.pendingTitle');
    return isOwnTurn ? t(`evaluations.list.turns.${stage}`) : formatWaitingTitle(evaluation);
  }

  return (
    <Card {...cardProps} edge={isOwnTurn ? 'info' : undefined}>
      <Row align="flex-start">
        <CaptionedText
          variant="cardTitle"
          text={evaluation.periodName}
          caption={joinDetails(evaluation.gradeName, evaluation.courseName)}
        />
        <Column gap={4} align="flex-end">
          {isPending && <PendingBadge />}
          {isOwnTurn && dueDate && <DueBadge dueDate={dueDate} today={today} />}
          {isOwnTurn && returnReason && (
            <Badge label={t('evaluations.sendBack.sentBack')} tone="danger" />
          )}
        </Column>
      </Row>
      <StageStepper stage={stage} />
      <Row>
        <Text variant="label" color={isOwnTurn ? 'accent' : 'secondary'} fill>
          {getStatusText()}
        </Text>
        <Icon name="chevron-right" color={isOwnTurn ? 'accent' : 'secondary'} />
      </Row>
    </Card>
  );
}

export function OwnEvaluations({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const { query, items = [], firstPage } = useEvaluationPages({ userId: useCurrentUser().id });
  const hasOpenPeriod = firstPage?.periods.some(({ status }) => status === 'open');
  const emptyText = hasOpenPeriod
    ? {
        title: t('evaluations.list.notEnrolled'),
        message: t('evaluations.list.notEnrolledMessage'),
      }
    : { title: t('evaluations.list.noPeriod'), message: t('evaluations.list.noPeriodMessage') };
  const hasOnlyClosed =
    items.length > 0 && items.every(({ periodStatus }) => periodStatus === 'closed');
  const firstFinished = items.find((evaluation) => !isInProgress(evaluation));

  function renderEvaluation(evaluation: EvaluationSummary) {
    const cardProps = {
      isSelected: evaluation.id === selectedId,
      onPress: () => onSelect(evaluation.id),
    };
    if (isInProgress(evaluation)) return <InProgressCard evaluation={evaluation} {...cardProps} />;
    return (
      <Column gap={8}>
        {evaluation === firstFinished && (
          <GroupHeading title={t('evaluations.list.groups.finished')} />
        )}
        <ItemCard
          {...cardProps}
          title={evaluation.periodName}
          description={joinDetails(evaluation.gradeName, evaluation.courseName)}
          trailing={<EvaluationBadges evaluation={evaluation} />}
        />
      </Column>
    );
  }

  return (
    <QueryList
      query={query}
      items={items}
      getKey={({ id }) => id}
      getItemType={(evaluation) => (isInProgress(evaluation) ? 'inProgress' : 'finished')}
      renderItem={renderEvaluation}
      header={hasOnlyClosed && <Banner tone="neutral" icon="calendar" {...emptyText} />}
      empty={{ icon: 'award', ...emptyText }}
    />
  );
}
