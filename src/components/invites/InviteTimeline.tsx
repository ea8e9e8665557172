import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useColors';
import { formatInstantDate, formatInstantTime, joinDetails } from '@/utils/format';

type Invite = Schemas['Invite'];

interface Step {
  icon: IconName;
  tone: Tone;
  title: string;
  instant?: string;
  isDeadline?: boolean;
}

function getInvitedStep({ invitedByName: name, createdAt }: Invite): Step {
  const title = name
    ? i18n.t('invites.detail.steps.invitedBy', { name })
    : i18n.t('invites.detail.steps.invited');
  return { icon: 'check', tone: 'success', title, instant: createdAt };
}

function getMailStep({ status, sentAt }: Invite): Step {
  if (sentAt)
    return {
      icon: 'check',
      tone: 'success',
      title: i18n.t('invites.detail.steps.sent'),
      instant: sentAt,
    };
  if (status === 'sending')
    return { icon: 'send', tone: 'info', title: i18n.t('invites.detail.steps.sending') };
  return {
    icon: 'x',
    tone: status === 'mail_failed' ? 'danger' : 'neutral',
    title: i18n.t('invites.detail.steps.notSent'),
  };
}

function getOutcomeStep({ status, usedAt, revokedAt, expiresAt }: Invite): Step {
  if (usedAt)
    return {
      icon: 'check',
      tone: 'success',
      title: i18n.t('invites.detail.steps.accepted'),
      instant: usedAt,
    };
  if (revokedAt)
    return {
      icon: 'slash',
      tone: 'neutral',
      title: i18n.t('invites.detail.steps.revoked'),
      instant: revokedAt,
    };
  if (status === 'expired')
    return {
      icon: 'clock',
      tone: 'warning',
      title: i18n.t('invites.detail.steps.expired'),
      instant: expiresAt,
    };
  return {
    icon: 'clock',
    tone: 'neutral',
    title: i18n.t('invites.detail.steps.waiting'),
    instant: expiresAt,
    isDeadline: true,
  };
}

export function InviteTimeline({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentUser();
  const steps = [getInvitedStep(invite), getMailStep(invite), getOutcomeStep(invite)];

  function describeInstant(instant: string, isDeadline: boolean | undefined) {
    const date = joinDetails(
      formatInstantDate(instant, timeZone),
      formatInstantTime(instant, timeZone),
    );
    return isDeadline ? t('invites.dates.expires', { date }) : date;
  }

  return (
    <Card style={styles.card}>
      {steps.map(({ icon, tone, title, instant, isDeadline }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={title} gap={12} align="stretch">
            <Column gap={0} align="center">
              <IconTile name={icon} tone={tone} size={28} isRound />
              {hasNextStep && <View style={styles.connector} />}
            </Column>
            <Column gap={0} fill style={[styles.text, hasNextStep && styles.spaced]}>
              <Text variant="label">{title}</Text>
              {instant !== undefined && (
                <Text variant="caption" color="secondary">
                  {describeInstant(instant, isDeadline)}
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
