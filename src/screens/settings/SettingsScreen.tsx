import { ChangePasswordForm } from '@/components/auth/ChangePasswordForm';
import { DeviceList } from '@/components/auth/DeviceList';
import { SettingsList } from '@/components/settings/SettingsList';
import { UnsentChanges } from '@/components/settings/UnsentChanges';
import { ListDetail, type DetailProps } from '@/navigation/ListDetail';
import type { SettingsSection } from '@/navigation/routes/home';
import { MyCriteriaScreen } from '@/screens/criteria/MyCriteriaScreen';
import { MyProfileScreen } from '@/screens/users/MyProfileScreen';

function renderSection({ id, onClose }: DetailProps) {
  switch (id as SettingsSection) {
    case 'criteria':
      return <MyCriteriaScreen />;
    case 'password':
      return <ChangePasswordForm onClose={onClose} />;
    case 'devices':
      return <DeviceList />;
    case 'unsent-changes':
      return <UnsentChanges />;
    default:
      return <MyProfileScreen />;
  }
}

export function SettingsScreen() {
  return (
    <ListDetail
      listShare={0.33}
      defaultId="profile"
      renderList={(selection) => <SettingsList {...selection} />}
      renderDetail={renderSection}
    />
  );
}
