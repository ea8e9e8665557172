import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useColors';
import { getPreviousStep } from '@/utils/evaluationSteps';
import { formatInstantDate, joinDetails } from '@/utils/format';

type EvaluationEvent = Schemas['EvaluationEvent'];

export const eventIcons: Record<EvaluationEvent['action'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'check', tone: 'success' },
  sent_back: { name: 'corner-up-left', tone: 'danger' },
  reassigned: { name: 'user', tone: 'info' },
  cancelled: { name: 'slash', tone: 'neutral' },
  restored: { name: 'rotate-ccw', tone: 'info' },
};

export function formatEventTitle({ action, fromStage, toStage }: EvaluationEvent): string {
  if (action === 'submitted')
    return i18n.t(`evaluations.history.submitted.${getPreviousStep(toStage)}`);
  if (action === 'sent_back')
    return i18n.t(`evaluations.history.sentBack.${getPreviousStep(fromStage)}`);
  return i18n.t(`evaluations.history.${action}`);
}

export function HistorySection({ events }: { events: EvaluationEvent[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentUser();
  if (events.length === 0) return null;
  return (
    <Section title={t('evaluations.history.title')}>
      <Card style={styles.card}>
        {[...events].reverse().map((event, index) => {
          const isLast = index === events.length - 1;
          return (
            <Row key={event.id} gap={12} align="stretch">
              <Column gap={0} align="center">
                <IconTile {...eventIcons[event.action]} size={28} isRound />
                {!isLast && <View style={styles.line} />}
              </Column>
              <Column gap={2} fill style={!isLast && styles.spaced}>
                <Text variant="label">{formatEventTitle(event)}</Text>
                <Text variant="caption" color="secondary">
                  {joinDetails(event.actorName, formatInstantDate(event.createdAt, timeZone))}
                </Text>
                {event.reason ? <Text color="secondary">{event.reason}</Text> : null}
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: 16 },
}));
