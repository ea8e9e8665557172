import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import {
  summarizeRating,
  type Evaluation,
  type Step,
  type StepContent,
} from '@/utils/evaluationSteps';
import { formatScore } from '@/utils/format';
import { countUnscored, getScoreName, SCORE_VALUES } from '@/utils/scores';
import { RatingBadge } from './RatingBadge';

interface ScoreLineProps {
  title: string;
  score: number | undefined;
  note: string | undefined;
  onPress?(): void;
}

function ScoreLine({ title, score, note, onPress }: ScoreLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = SCORE_VALUES.find((value) => value === score);
  const content = (
    <>
      <Column gap={2} fill>
        <Text variant="label">{title}</Text>
        {level && (
          <Text variant="caption" color="secondary">
            {getScoreName(level)}
          </Text>
        )}
        {note ? <Text color="secondary">{note}</Text> : null}
      </Column>
      {level ? (
        <View style={styles.score}>
          <Text variant="cardTitle" color="info">
            {level}
          </Text>
        </View>
      ) : (
        <Badge label={t('evaluations.notScored')} tone="danger" />
      )}
      {onPress && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Touchable style={styles.line} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

interface StepSummaryProps {
  evaluation: Evaluation;
  step: Step;
  content: StepContent;
  /** Makes each criterion's line pressable. */
  onOpenCriterion?(index: number): void;
}

/** A step's input for reading, whether it is submitted or a draft. */
export function StepSummary({ evaluation, step, content, onOpenCriterion }: StepSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { criteria } = evaluation;
  const { goals, scores, notes, comment, ratingNote } = content;

  if (step === 'goals') {
    return (
      <ListGroup>
        {goals.map(({ text, weight }, index) => (
          <View key={index} style={styles.line}>
            <Text fill>{text}</Text>
            <Badge label={t('evaluations.percent', { weight })} tone="info" />
          </View>
        ))}
      </ListGroup>
    );
  }

  const { score, rating, isOverridden } = summarizeRating(evaluation, content);
  const isComplete = score !== null && countUnscored(criteria, scores) === 0;
  const texts = [comment, isOverridden && ratingNote].filter(Boolean);
  return (
    <ListGroup>
      {criteria.map(({ id, title }, index) => (
        <ScoreLine
          key={id}
          title={title}
          score={scores[id]}
          note={notes[id]}
          onPress={onOpenCriterion && (() => onOpenCriterion(index))}
        />
      ))}
      {isComplete && (
        <Row style={styles.line}>
          <Text variant="label" color="secondary" fill>
            {t('evaluations.weightedScore')}
          </Text>
          {step === 'final' && rating && <RatingBadge rating={rating} />}
          <Text variant="section">{formatScore(score)}</Text>
        </Row>
      )}
      {texts.map((text, index) => (
        <Row key={index} align="flex-start" style={styles.comment}>
          <Icon name="message-square" size={18} />
          <Text selectable fill>
            {text}
          </Text>
        </Row>
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  score: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.tones.info.fill,
  },
  comment: { padding: 16 },
}));
