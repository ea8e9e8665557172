import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { listFinishedSteps, STEPS, type Step } from '@/utils/evaluationSteps';

type StepState = 'finished' | 'current' | 'upcoming';

function StepMarker({ step, state }: { step: Step; state: StepState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = STEPS.indexOf(step);
  const isCurrent = state === 'current';
  return (
    <>
      <Row gap={2}>
        <View
          style={[styles.line, state !== 'upcoming' && styles.passed, index === 0 && styles.hidden]}
        />
        <View style={[styles.halo, isCurrent && styles.currentHalo]}>
          <View style={[styles.circle, styles[state]]}>
            {state === 'finished' ? (
              <Icon name="check" size={16} color="success" />
            ) : (
              <Text
                variant="label"
                color={isCurrent ? 'onPrimary' : 'secondary'}
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </Text>
            )}
          </View>
        </View>
        <View
          style={[
            styles.line,
            state === 'finished' && styles.passed,
            index === STEPS.length - 1 && styles.hidden,
          ]}
        />
      </Row>
      <Text variant="caption" color={isCurrent ? 'accent' : 'secondary'} align="center">
        {t(`evaluations.stages.${step}`)}
      </Text>
    </>
  );
}

interface StageStepperProps {
  stage: Schemas['Stage'];
  /** Makes the finished steps pressable. */
  onOpenStep?(step: Step): void;
}

export function StageStepper({ stage, onOpenStep }: StageStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const finishedSteps = listFinishedSteps(stage);

  function getState(step: Step): StepState {
    if (finishedSteps.includes(step)) return 'finished';
    return step === stage ? 'current' : 'upcoming';
  }

  return (
    <Row gap={0} align="flex-start">
      {STEPS.map((step) => {
        const state = getState(step);
        const label = t(`evaluations.stepper.${state}`, { step: t(`evaluations.stages.${step}`) });
        const marker = <StepMarker step={step} state={state} />;
        return state === 'finished' && onOpenStep ? (
          <Touchable
            key={step}
            aria-label={label}
            style={styles.step}
            onPress={() => onOpenStep(step)}
          >
            {marker}
          </Touchable>
        ) : (
          <View key={step} accessible role="img" aria-label={label} style={styles.step}>
            {marker}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, gap: 2 },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  passed: { backgroundColor: colors.tones.success.edge },
  hidden: { opacity: 0 },
  halo: { padding: 3, borderRadius: radius.round },
  currentHalo: { backgroundColor: colors.tones.info.fill },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  finished: { backgroundColor: colors.tones.success.fill },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.inset },
}));
