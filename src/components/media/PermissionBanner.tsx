import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePlatform } from '@/contexts/PlatformContext';

/** Explains a refused camera or library permission. Children are buttons that precede "Open Settings". */
export function PermissionBanner({ message, children }: PropsWithChildren<{ message: string }>) {
  const { t } = useTranslation();
  const { openPermissionSettings } = usePlatform().photos;
  return (
    <Banner tone="warning" message={message}>
      {children}
      <Button
        isCompact
        variant="secondary"
        label={t('media.openSettings')}
        onPress={openPermissionSettings}
      />
    </Banner>
  );
}
