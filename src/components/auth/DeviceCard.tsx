import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate, formatTimeAgo } from '@/utils/format';

const TABLET_NAME_PATTERN = /pad|\btab/i;

export function getDeviceName({ deviceName }: Schemas['Device']): string {
  return deviceName || i18n.t('auth.devices.unknown');
}

export function DeviceCard({
  device,
  trailing,
}: {
  device: Schemas['Device'];
  trailing: ReactNode;
}) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const name = getDeviceName(device);
  return (
    <Card>
      <Row gap={12}>
        <IconTile
          name={TABLET_NAME_PATTERN.test(name) ? 'tablet' : 'smartphone'}
          tone={device.isCurrent ? 'success' : 'info'}
        />
        <Column gap={2} fill>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption" color={device.isCurrent ? 'success' : 'secondary'}>
            {device.isCurrent
              ? t('auth.devices.activeNow')
              : t('auth.devices.lastUsed', { time: formatTimeAgo(device.lastUsedAt, timeZone) })}
          </Text>
          <Text variant="caption" color="secondary">
            {t('auth.devices.since', { date: formatInstantDate(device.createdAt, timeZone) })}
          </Text>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
