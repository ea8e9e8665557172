import { useTranslation } from 'react-i18next';
import { UserList } from '@/components/users/UserList';
import { UserProfile } from '@/components/users/UserProfile';
import { ListDetail } from '@/navigation/ListDetail';
import { useRouteParams } from '@/navigation/types';

export function PeopleScreen() {
  const { t } = useTranslation();
  const expiring = useRouteParams<'People'>()?.expiring ? 'true' : undefined;
  return (
    <ListDetail
      renderList={(selection) => (
        <UserList key={expiring} initialFilter={{ expiring }} {...selection} />
      )}
      renderDetail={({ id }) => <UserProfile id={id} />}
      placeholder={{
        icon: 'users',
        title: t('users.selectTitle'),
        message: t('users.selectMessage'),
      }}
    />
  );
}
