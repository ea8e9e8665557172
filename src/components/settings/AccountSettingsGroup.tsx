import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListGroup';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useEmailNotifications } from '@/hooks/settings/useEmailNotifications';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import { getSectionProps } from './getSectionProps';

export function AccountSettingsGroup(selection: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, gradeId } = useCurrentUser();
  const emailNotifications = useEmailNotifications();

  return (
    <ListGroup title={t('settings.account')}>
      {gradeId !== null && (
        <ListRow
          icon="target"
          tone="success"
          title={t('settings.myCriteria')}
          description={t('settings.myCriteriaDescription')}
          {...getSectionProps(selection, 'criteria')}
        />
      )}
      {role === 'manager' && (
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
        {...getSectionProps(selection, 'password')}
      />
      <ListRow
        icon="smartphone"
        tone="violet"
        title={t('settings.devices')}
        description={t('settings.devicesDescription')}
        {...getSectionProps(selection, 'devices')}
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
  );
}
