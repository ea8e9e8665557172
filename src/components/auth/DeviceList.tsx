import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDevices, useDeviceWrites } from '@/hooks/auth/useDevices';
import { useSignOut } from '@/hooks/settings/useSignOut';
import type { Schemas } from '@/services/api/types';
import { DeviceCard, getDeviceName } from './DeviceCard';

export function DeviceList() {
  const { t } = useTranslation();
  const { query, currentDevice, otherDevices } = useDevices();
  const { signOutDevice, signOutOtherDevices } = useDeviceWrites();
  const signOut = useSignOut();

  function renderSignOutButton(device: Schemas['Device']) {
    const name = getDeviceName(device);
    return (
      <Button
        label={t('auth.devices.signOut')}
        accessibilityLabel={t('auth.devices.signOutNamed', { name })}
        variant="link"
        onPress={() => (device.isCurrent ? signOut() : signOutDevice(device.id, name))}
      />
    );
  }

  return (
    <Screen
      title={t('auth.devices.title')}
      subtitle={t('auth.devices.subtitle')}
      onRefresh={query.refetch}
      footer={
        otherDevices.some(({ isPending }) => !isPending) && (
          <Button
            label={t('auth.devices.signOutOthers')}
            variant="secondary"
            icon="log-out"
            fill
            onPress={signOutOtherDevices}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            {currentDevice && (
              <Section title={t('auth.devices.current')}>
                <DeviceCard device={currentDevice} trailing={renderSignOutButton(currentDevice)} />
              </Section>
            )}
            {otherDevices.length === 0 ? (
              <EmptyState
                icon="shield"
                tone="success"
                title={t('auth.devices.emptyTitle')}
                message={t('auth.devices.emptyMessage')}
              />
            ) : (
              <Section title={t('auth.devices.others')}>
                {otherDevices.map((device) => (
                  <DeviceCard
                    key={device.id}
                    device={device}
                    trailing={device.isPending ? <PendingBadge /> : renderSignOutButton(device)}
                  />
                ))}
                <Hint message={t('auth.devices.hint')} />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
