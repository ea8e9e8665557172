import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useOrganization } from '@/hooks/organization/useOrganization';
import { useAppNavigation } from '@/navigation/types';
import { StoreMonths } from './StoreMonths';
import { StorePicker } from './StorePicker';

/** A manager's own store, or the store that an admin chooses. */
export function TeamShifts({ viewSwitcher }: { viewSwitcher?: ReactNode }) {
  const { role, storeId, storeName, timeZone } = useCurrentUser();
  if (role === 'admin') return <AdminStoreMonths viewSwitcher={viewSwitcher} />;
  return (
    storeId && (
      <StoreMonths
        store={{ id: storeId, name: storeName ?? '', timeZone }}
        toolbar={viewSwitcher}
      />
    )
  );
}

function AdminStoreMonths({ viewSwitcher }: { viewSwitcher?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useOrganization();
  const [storeId, setStoreId] = useState(useCurrentUser().storeId);
  const stores = (query.data?.stores ?? []).filter(({ isArchived }) => !isArchived);
  const store = stores.find(({ id }) => id === storeId) ?? stores[0];

  if (store) {
    return (
      <StoreMonths
        store={store}
        toolbar={viewSwitcher}
        actions={
          stores.length > 1 && <StorePicker stores={stores} store={store} onChange={setStoreId} />
        }
      />
    );
  }
  return (
    <Screen title={t('shifts.tab')} toolbar={viewSwitcher} onRefresh={query.refetch}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="map-pin"
            title={t('shifts.team.noStoresTitle')}
            message={t('shifts.team.noStoresMessage')}
            action={{
              label: t('shifts.team.addStore'),
              onPress: () => navigation.navigate('Stores'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
