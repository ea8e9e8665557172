import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { Criterion } from '@/utils/criteria';
import { getScoreDescription, getScoreName, SCORE_VALUES } from '@/utils/scores';
import { SeriesDot } from './SeriesDot';

interface CriterionCardProps {
  criterion: Criterion;
  /** The criterion's position in its set, which gives it the color of its weight bar segment. */
  index: number;
  /** Replaces the weight badge. */
  badge?: BadgeProps;
  highlightedScore?: number;
}

function ScoreDescriptions({ criterion, highlightedScore }: Omit<CriterionCardProps, 'index'>) {
  const styles = useStyles();
  return (
    <Column gap={4} style={styles.scores}>
      {SCORE_VALUES.map((score) => (
        <Row
          key={score}
          gap={12}
          style={[styles.score, score === highlightedScore && styles.highlighted]}
        >
          <Text
            variant="cardTitle"
            color={score === highlightedScore ? 'accent' : 'secondary'}
            style={styles.scoreNumber}
          >
            {score}
          </Text>
          <Column gap={0} fill>
            <Text variant="label">{getScoreName(score)}</Text>
            <Text color="secondary">{getScoreDescription(score, criterion.levelDescriptions)}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** A read-only criterion that expands to show what each score means. Children go below its description. */
export function CriterionCard({
  index,
  badge,
  children,
  ...props
}: PropsWithChildren<CriterionCardProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, description, weight } = props.criterion;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <SeriesDot index={index} />
          <Text variant="cardTitle" fill>
            {title}
          </Text>
          <Badge {...(badge ?? { label: t('evaluations.percent', { weight }) })} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Row>
        {description ? <Text color="secondary">{description}</Text> : null}
        {children}
      </Touchable>
      {isExpanded && <ScoreDescriptions {...props} />}
    </Card>
  );
}

export function CriterionCardList({ criteria }: { criteria: Criterion[] }) {
  return (
    <Column gap={8}>
      {criteria.map((criterion, index) => (
        <CriterionCard key={criterion.id} criterion={criterion} index={index} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  summary: { gap: 4, padding: 16 },
  scores: { paddingHorizontal: 12, paddingBottom: 12 },
  score: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.inset,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.selected },
  scoreNumber: { flexShrink: 0 },
}));
