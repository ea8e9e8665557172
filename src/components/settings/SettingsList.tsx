import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/settings/useSignOut';
import type { Selection } from '@/navigation/ListDetail';
import { joinDetails } from '@/utils/format';
import { AccountSettingsGroup } from './AccountSettingsGroup';
import { DeviceSettingsGroup } from './DeviceSettingsGroup';
import { getSectionProps } from './getSectionProps';

export function SettingsList(selection: Selection) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <Card {...getSectionProps(selection, 'profile')}>
        <Row gap={16}>
          <Avatar name={user.displayName} size={56} />
          <Column gap={2} fill>
            <Text variant="section">{user.displayName}</Text>
            <Text color="secondary">
              {joinDetails(t(`common.roles.${user.role}`), user.storeName ?? user.companyName)}
            </Text>
            <Text variant="label" color="accent">
              {t('settings.myProfile')}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Card>
      <AccountSettingsGroup {...selection} />
      <DeviceSettingsGroup {...selection} />
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="danger"
          title={t('settings.signOut')}
          description={user.email}
          hidesChevron
          onPress={signOut}
        />
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
