import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles } from '@/theme/useColors';
import { formatInstantDate, formatInstantTime, joinDetails } from '@/utils/format';

type Invite = Schemas['Invite'];

const stepStyles = {
  invited: { icon: 'check', tone: 'success' },
  invitedBy: { icon: 'check', tone: 'success' },
  sending: { icon: 'send', tone: 'info' },
  sent: { icon: 'check', tone: 'success' },
  notSent: { icon: 'x', tone: 'danger' },
  waiting: { icon: 'clock', tone: 'neutral' },
  accepted: { icon: 'check', tone: 'success' },
  expired: { icon: 'clock', tone: 'warning' },
  revoked: { icon: 'slash', tone: 'neutral' },
} as const;

interface Step {
  kind: keyof typeof stepStyles;
  instant: string | null;
}

function getMailStep({ status, sentAt }: Invite): Step {
  if (sentAt) return { kind: 'sent', instant: sentAt };
  return { kind: status === 'sending' ? 'sending' : 'notSent', instant: null };
}

function getOutcomeStep({ status, usedAt, revokedAt, expiresAt }: Invite): Step {
  if (usedAt) return { kind: 'accepted', instant: usedAt };
  if (revokedAt) return { kind: 'revoked', instant: revokedAt };
  return { kind: status === 'expired' ? 'expired' : 'waiting', instant: expiresAt };
}

export function InviteTimeline({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentUser();
  const steps: Step[] = [
    { kind: invite.invitedByName ? 'invitedBy' : 'invited', instant: invite.createdAt },
    getMailStep(invite),
    getOutcomeStep(invite),
  ];

  function describeInstant(instant: string, kind: Step['kind']) {
    const date = joinDetails(
      formatInstantDate(instant, timeZone),
      formatInstantTime(instant, timeZone),
    );
    return kind === 'waiting' ? t('invites.dates.expires', { date }) : date;
  }

  return (
    <Card style={styles.card}>
      {steps.map(({ kind, instant }, index) => {
        const { icon, tone } = stepStyles[kind];
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={kind} gap={12} align="stretch">
            <Column gap={0} align="center">
              <IconTile name={icon} tone={tone} size={28} isRound />
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column gap={0} fill style={[styles.text, hasNextStep && styles.spaced]}>
              <Text variant="label">
                {t(`invites.detail.steps.${kind}`, { name: invite.invitedByName })}
              </Text>
              {instant !== null && (
                <Text variant="caption" color="secondary">
                  {describeInstant(instant, kind)}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  connector: { flex: 1, width: 2, minHeight: 12, backgroundColor: colors.divider },
  text: { paddingTop: 4 },
  spaced: { paddingBottom: 12 },
}));
