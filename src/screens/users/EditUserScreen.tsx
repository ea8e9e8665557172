import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { UserForm } from '@/components/users/UserForm';
import { useUserProfile } from '@/hooks/users/useUsers';
import { useAppNavigation, useRouteParams } from '@/navigation/types';

export function EditUserScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useUserProfile(useRouteParams<'EditUser'>().userId);
  return (
    <QueryScreen title={t('users.access.edit')} query={query}>
      {(profile) => <UserForm profile={profile} onClose={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
