import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useAppNavigation } from '@/navigation/types';
import { StoreMonths } from './StoreMonths';

/** A manager's own store, or the store that an admin chooses. */
export function TeamShifts({ viewSwitcher }: { viewSwitcher: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const query = useOrganization();
  const [chosenStoreId, setChosenStoreId] = useState<string>();

  const isAdmin = user.role === 'admin';
  const stores = (query.data?.stores ?? []).filter(({ id, isArchived }) =>
    isAdmin ? !isArchived : id === user.storeId,
  );
  const store = stores.find(({ id }) => id === (chosenStoreId ?? user.storeId)) ?? stores[0];

  if (!store) {
    const action = {
      label: t('shifts.team.addStore'),
      onPress: () => navigation.navigate('Stores'),
    };
    return (
      <Screen title={t('shifts.tab')} toolbar={viewSwitcher} onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="map-pin"
              title={t('shifts.team.noStoresTitle')}
              message={t('shifts.team.noStoresMessage')}
              action={isAdmin ? action : undefined}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const toolbar = (
    <>
      {viewSwitcher}
      {stores.length > 1 && (
        <SelectField
          label={t('common.store')}
          icon="map-pin"
          options={buildUnitOptions(stores)}
          value={store.id}
          onChange={setChosenStoreId}
        />
      )}
    </>
  );
  return <StoreMonths store={store} toolbar={toolbar} />;
}
