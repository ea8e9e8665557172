import { UserProfile } from '@/components/users/UserProfile';
import { useCurrentUser } from '@/contexts/SessionContext';

export function MyProfileScreen() {
  return <UserProfile id={useCurrentUser().id} />;
}
