import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';

const RECORD_KEY = 'devices';

export function useDevices() {
  const query = useApiQuery('GET /me/devices', {});
  const pendingIds = usePendingWrites('DELETE /me/devices/{id}').map(({ input }) => input.path.id);
  const areAllPending = usePendingWrites('POST /auth/logout-others').length > 0;
  const devices = query.data?.items ?? [];
  return {
    query,
    currentDevice: devices.find(({ isCurrent }) => isCurrent),
    otherDevices: devices
      .filter(({ isCurrent }) => !isCurrent)
      .map((device) => ({ ...device, isPending: areAllPending || pendingIds.includes(device.id) })),
  };
}

export function useDeviceWrites() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { send } = useWrite();
  const confirmSignOut = (title: string) =>
    confirm({
      title,
      message: t('auth.devices.signOutMessage'),
      confirmLabel: t('auth.devices.signOut'),
      isDestructive: true,
    });

  async function signOutDevice(id: string, name: string) {
    if (!(await confirmSignOut(t('auth.devices.signOutTitle', { name })))) return;
    await send(
      'DELETE /me/devices/{id}',
      { path: { id } },
      {
        recordKey: RECORD_KEY,
        label: t('auth.devices.signOutNamed', { name }),
        successMessage: t('auth.devices.signedOut', { name }),
      },
    );
  }

  async function signOutOtherDevices() {
    if (!(await confirmSignOut(t('auth.devices.signOutOthersTitle')))) return;
    await send(
      'POST /auth/logout-others',
      {},
      {
        recordKey: RECORD_KEY,
        label: t('auth.devices.signOutOthers'),
        successMessage: t('auth.devices.othersSignedOut'),
      },
    );
  }

  return { signOutDevice, signOutOtherDevices };
}
