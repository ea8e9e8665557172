import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePendingFollowUps, type FollowUpAction } from '@/hooks/hygiene/useFlags';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate, formatInstantTime, joinDetails } from '@/utils/format';
import { formatAuthor } from '@/utils/hygiene';
import { formatLimit, formatTemperature } from '@/utils/temperature';
import { FollowUpEntry } from './FollowUpEntry';
import { FollowUpSheet } from './FollowUpSheet';

const buttons = {
  note: { action: 'noted', icon: 'message-square', variant: 'secondary' },
  resolve: { action: 'resolved', icon: 'check', variant: 'primary' },
  reopen: { action: 'reopened', icon: 'rotate-ccw', variant: 'secondary' },
} as const;

export function FlagCard({ flag, timeZone }: { flag: Schemas['HygieneFlag']; timeZone: string }) {
  const { t } = useTranslation();
  const pendingFollowUps = usePendingFollowUps(flag.id);
  const [sheetAction, setSheetAction] = useState<FollowUpAction>();
  const { label, temperature } = flag.item;
  const tone = flag.resolvedAt ? 'success' : 'danger';
  const isStatusPending = pendingFollowUps.some(({ input }) => input.body.action !== 'noted');
  const actions = flag.allowedActions.filter((action) => action === 'note' || !isStatusPending);

  return (
    <Card edge={tone}>
      <Row align="flex-start">
        <Column gap={2} fill>
          <Text variant="cardTitle">{label}</Text>
          {temperature && <Text color="secondary">{formatLimit(temperature)}</Text>}
        </Column>
        {pendingFollowUps.length > 0 ? (
          <PendingBadge />
        ) : (
          <Badge
            tone={tone}
            label={t(`hygiene.flags.${flag.resolvedAt ? 'resolved' : 'unresolved'}`)}
          />
        )}
      </Row>
      <Column gap={0}>
        {flag.followUps.map(({ id, author, createdAt, reading, ...followUp }, index) => (
          <FollowUpEntry
            key={id}
            {...followUp}
            isLast={index === flag.followUps.length - 1 && pendingFollowUps.length === 0}
            temperature={
              temperature && reading !== null
                ? formatTemperature(reading, temperature.unit)
                : undefined
            }
            caption={joinDetails(
              formatAuthor(author),
              formatInstantDate(createdAt, timeZone, 'short'),
              formatInstantTime(createdAt, timeZone),
            )}
          />
        ))}
        {pendingFollowUps.map(({ id, input }, index) => (
          <FollowUpEntry
            key={id}
            {...input.body}
            caption={t('hygiene.flags.notSent')}
            isLast={index === pendingFollowUps.length - 1}
          />
        ))}
      </Column>
      {actions.length > 0 && (
        <Row wrap justify="flex-end">
          {actions.map((allowedAction) => {
            const { action, ...buttonProps } = buttons[allowedAction];
            const actionText = t(`hygiene.flags.actions.${action}`);
            return (
              <Button
                key={action}
                {...buttonProps}
                isCompact
                label={actionText}
                accessibilityLabel={t('hygiene.flags.actionLabel', {
                  action: actionText,
                  name: label,
                })}
                onPress={() => setSheetAction(action)}
              />
            );
          })}
        </Row>
      )}
      {sheetAction && (
        <FollowUpSheet flag={flag} action={sheetAction} onClose={() => setSheetAction(undefined)} />
      )}
    </Card>
  );
}
