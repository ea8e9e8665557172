import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListGroup';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useUnsentChanges } from '@/hooks/settings/useUnsentChanges';
import type { Selection } from '@/navigation/ListDetail';
import { recordActivity } from '@/services/activity';
import { useDeviceSettings } from '@/services/deviceSettings';
import { joinDetails } from '@/utils/format';
import { getSectionProps } from './getSectionProps';

const appearances = ['system', 'light', 'dark'] as const;

export function DeviceSettingsGroup(selection: Selection) {
  const { t } = useTranslation();
  const { appearance, isSharedTablet } = useDeviceSettings();
  const { pending, refused } = useUnsentChanges();
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);
  const unsentSummary = joinDetails(
    refused.length > 0 && t('settings.unsent.refusedCount', { count: refused.length }),
    pending.length > 0 && t('settings.unsent.waitingCount', { count: pending.length }),
  );

  return (
    <>
      <ListGroup title={t('settings.thisDevice')}>
        <ListRow
          icon="moon"
          tone="violet"
          title={t('settings.appearance')}
          description={t(`settings.appearances.${appearance}`)}
          onPress={() => setIsChoosingAppearance(true)}
        />
        <SwitchRow
          icon="tablet"
          title={t('settings.sharedTablet.title')}
          description={t('settings.sharedTablet.description')}
          value={isSharedTablet}
          onChange={(value) => {
            recordActivity();
            useDeviceSettings.setState({ isSharedTablet: value });
          }}
        />
        <ListRow
          icon="upload-cloud"
          tone={unsentSummary ? 'warning' : 'success'}
          title={t('settings.unsent.title')}
          description={unsentSummary || t('settings.unsent.allSent')}
          {...getSectionProps(selection, 'unsent-changes')}
        />
      </ListGroup>
      {isChoosingAppearance && (
        <OptionSheet
          title={t('settings.appearance')}
          options={appearances.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => useDeviceSettings.setState({ appearance: value })}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </>
  );
}
