import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles } from '@/theme/useColors';
import { formatInstantDate, joinDetails } from '@/utils/format';
import { eventIcons, formatEventTitle } from './evaluationStatus';

type EvaluationEvent = Schemas['EvaluationEvent'];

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
