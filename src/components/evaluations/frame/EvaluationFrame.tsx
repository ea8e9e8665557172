import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { DraftStatus } from '@/hooks/evaluations/useDraftSync';
import type { Transitions } from '@/hooks/evaluations/useTransitions';
import type { DetailProps } from '@/navigation/ListDetail';
import type { Evaluation, Step } from '@/utils/evaluationSteps';
import { formatDate, joinDetails } from '@/utils/format';
import { DraftStatusBadge } from './DraftStatusBadge';
import { FinishedStepSheet } from './FinishedStepSheet';
import { ReturnNotice } from './ReturnNotice';
import { SendBackMenu } from './SendBack';
import { StageStepper } from './StageStepper';
import { UnsentInputNotices } from './UnsentInputNotices';

export interface EvaluationViewProps extends Omit<DetailProps, 'id'> {
  evaluation: Evaluation;
  transitions: Transitions;
  isWidePane: boolean;
  onRefresh(): Promise<unknown>;
}

interface EvaluationFrameProps extends EvaluationViewProps {
  /** Set by the views that edit a step, which offer their own send-back button. */
  draftStatus?: DraftStatus;
  footer?: ReactNode;
  scrollKey?: string | number;
}

function useHeading(evaluation: Evaluation) {
  const { t } = useTranslation();
  const { stage, dueDate, isOverdue, periodName, gradeName, courseName, userName } = evaluation;
  const isOwn = useCurrentUser().id === evaluation.userId;
  const stageTitle = t(`evaluations.titles.${stage}`);
  const date = dueDate && formatDate(dueDate);
  // No-break spaces move the whole phrase to the second line of a narrow header.
  const due =
    date &&
    t(isOverdue ? 'evaluations.wasDue' : 'evaluations.due', { date }).replace(/ /g, '\u00a0');

  if (stage === 'done') {
    return {
      title: isOwn ? t('evaluations.result.ownTitle') : userName,
      subtitle: joinDetails(periodName, gradeName, courseName),
    };
  }
  return isOwn
    ? { title: stageTitle, subtitle: joinDetails(periodName, due) }
    : { title: userName, subtitle: joinDetails(gradeName, courseName, due ?? periodName) };
}

/** The header, stepper and notices that every view of an evaluation shares. */
export function EvaluationFrame(props: PropsWithChildren<EvaluationFrameProps>) {
  const { evaluation, transitions, draftStatus, isWidePane, children } = props;
  const heading = useHeading(evaluation);
  const [openStep, setOpenStep] = useState<Step>();
  const stepper = <StageStepper stage={evaluation.stage} onOpenStep={setOpenStep} />;
  const canSendBack = evaluation.allowedActions.includes('sendBack') && !transitions.pendingWrite;

  return (
    <Screen
      {...heading}
      actions={
        <Row gap={4}>
          {draftStatus && <DraftStatusBadge status={draftStatus} />}
          {isWidePane && <View style={styles.headerStepper}>{stepper}</View>}
          {canSendBack && !draftStatus && (
            <SendBackMenu evaluation={evaluation} transitions={transitions} />
          )}
        </Row>
      }
      footer={props.footer}
      scrollKey={props.scrollKey}
      onRefresh={props.onRefresh}
    >
      {!isWidePane && stepper}
      <UnsentInputNotices evaluation={evaluation} />
      {!transitions.hasReceipt && <ReturnNotice evaluation={evaluation} />}
      {children}
      {openStep && (
        <FinishedStepSheet
          evaluation={evaluation}
          step={openStep}
          onClose={() => setOpenStep(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerStepper: { width: 300 } });
