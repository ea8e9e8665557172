import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserExport, type UserFilter } from '@/hooks/users/useUsers';
import { useAppNavigation } from '@/navigation/types';
import { useColors } from '@/theme/useColors';

/** An admin's header buttons. The export holds the users that match `filter`. */
export function UserListActions({ filter }: { filter: UserFilter }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { exportUsers, isExporting } = useUserExport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {isExporting && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      <IconButton
        icon="more-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('users.invite')}
        onPress={() => navigation.navigate('NewInvite')}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('users.title')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'mail',
              title: t('users.menu.invites'),
              description: t('users.menu.invitesDescription'),
              onPress: () => navigation.navigate('Invites'),
            },
            {
              icon: 'shield',
              tone: 'violet',
              title: t('users.log.title'),
              description: t('users.log.description'),
              onPress: () => navigation.navigate('AccessLog'),
            },
            {
              icon: 'download',
              tone: 'success',
              title: t('users.menu.export'),
              description: t(isOnline ? 'users.menu.exportDescription' : 'common.needsConnection'),
              isDisabled: !isOnline || isExporting,
              onPress: () => exportUsers(filter),
            },
          ]}
        />
      )}
    </>
  );
}
