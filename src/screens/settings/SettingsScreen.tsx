import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { DeviceSettingsGroup } from '@/components/settings/DeviceSettingsGroup';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Columns, COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useEmailNotifications } from '@/hooks/notifications/useNotifications';
import { useSignOut } from '@/hooks/settings/useSignOut';
import { useAppNavigation } from '@/navigation/types';
import { joinDetails } from '@/utils/format';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const emailNotifications = useEmailNotifications();

  const account = (
    <>
      <Card onPress={() => navigation.navigate('MyProfile')}>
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
      <ListGroup title={t('settings.account')}>
        {user.gradeId !== null && (
          <ListRow
            icon="target"
            tone="success"
            title={t('settings.myCriteria')}
            description={t('settings.myCriteriaDescription')}
            onPress={() => navigation.navigate('MyCriteria')}
          />
        )}
        {user.role === 'manager' && (
          <ListRow
            icon="grid"
            tone="success"
            title={t('settings.allCriteria')}
            description={t('organization.admin.criteria.description')}
            onPress={() => navigation.navigate('Criteria')}
          />
        )}
        <ListRow
          icon="lock"
          title={t('settings.password')}
          description={t('settings.passwordDescription')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="smartphone"
          tone="violet"
          title={t('settings.devices')}
          description={t('settings.devicesDescription')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SwitchRow
          icon="mail"
          tone="warning"
          title={t('settings.emailNotifications')}
          description={t('settings.emailNotificationsDescription')}
          value={emailNotifications.isEnabled}
          onChange={emailNotifications.setEnabled}
        />
      </ListGroup>
    </>
  );

  const device = (
    <>
      <DeviceSettingsGroup />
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
    </>
  );

  return (
    <Screen title={t('settings.title')} maxWidth={COLUMNS_MAX_WIDTH}>
      <Columns first={account} second={device} />
    </Screen>
  );
}
