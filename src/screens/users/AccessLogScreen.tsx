import { useTranslation } from 'react-i18next';
import { AccessEventList } from '@/components/users/AccessEventList';
import { UserProfile } from '@/components/users/UserProfile';
import { ListDetail } from '@/navigation/ListDetail';
import { useRouteParams } from '@/navigation/types';

export function AccessLogScreen() {
  const { t } = useTranslation();
  const userId = useRouteParams<'AccessLog'>()?.userId;
  return (
    <ListDetail
      renderList={(selection) => <AccessEventList userId={userId} {...selection} />}
      renderDetail={({ id }) => <UserProfile id={id} />}
      placeholder={{
        icon: 'shield',
        title: t('users.log.selectTitle'),
        message: t('users.log.selectMessage'),
      }}
    />
  );
}
