import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { joinDetails } from '@/utils/format';

export function HomeScreen() {
  const user = useCurrentUser();
  return (
    <Screen title={user.displayName} subtitle={joinDetails(user.companyName, user.storeName)} />
  );
}
