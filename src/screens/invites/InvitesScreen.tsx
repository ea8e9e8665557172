import { useTranslation } from 'react-i18next';
import { InviteDetail } from '@/components/invites/InviteDetail';
import { InviteList } from '@/components/invites/InviteList';
import { ListDetail } from '@/navigation/ListDetail';

export function InvitesScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      listShare={0.38}
      renderList={(selection) => <InviteList {...selection} />}
      renderDetail={({ id }) => <InviteDetail id={id} />}
      placeholder={{
        icon: 'mail',
        title: t('invites.list.selectTitle'),
        message: t('invites.list.selectMessage'),
      }}
    />
  );
}
