import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { findUnitName, useOrganization } from '@/hooks/organization/useOrganization';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUsers, type UserFilter } from '@/hooks/users/useUsers';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';
import { UserCard } from './UserCard';
import { UserFilters } from './UserFilters';
import { UserListActions } from './UserListActions';

export function UserList({
  selectedId,
  onSelect,
  initialFilter,
}: Selection & { initialFilter: UserFilter }) {
  const { t } = useTranslation();
  const { role, storeName } = useCurrentUser();
  const isAdmin = role === 'admin';
  const organization = useOrganization().data;
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState(initialFilter);
  const filter = { ...chipFilter, search: useDebouncedValue(searchText.trim()) || undefined };
  const { query, items } = useUsers(filter);

  function describeUser(user: Schemas['UserSummary']): string {
    const position = joinDetails(
      findUnitName(organization?.grades, user.gradeId),
      findUnitName(organization?.courses, user.courseId),
      isAdmin && findUnitName(organization?.stores, user.storeId),
    );
    return position || user.email;
  }

  function getEmptyState(): EmptyStateProps {
    const filterCount = Object.values(filter).filter(Boolean).length;
    if (filterCount === 0) {
      return { icon: 'users', title: t('users.emptyTitle'), message: t('users.emptyMessage') };
    }
    const action = {
      label: t('users.clearFilters'),
      variant: 'tinted' as const,
      onPress() {
        setSearchText('');
        setChipFilter({});
      },
    };
    return filterCount === 1 && filter.expiring
      ? {
          icon: 'award',
          tone: 'success',
          title: t('users.noExpiringTitle'),
          message: t('users.noExpiringMessage'),
          action,
        }
      : {
          icon: 'search',
          title: t('common.noMatches'),
          message: t('common.noMatchesHint'),
          action,
        };
  }

  return (
    <Screen
      title={t('users.title')}
      subtitle={
        isAdmin
          ? (findUnitName(organization?.stores, filter.storeId) ?? t('users.allStores'))
          : (storeName ?? undefined)
      }
      actions={isAdmin && <UserListActions filter={filter} />}
      scrolls={false}
      toolbar={
        <>
          <SearchField label={t('users.search')} value={searchText} onChange={setSearchText} />
          <UserFilters filter={chipFilter} onChange={setChipFilter} />
        </>
      }
    >
      <QueryList
        // A new search starts at the top of the list.
        key={JSON.stringify(filter)}
        query={query}
        items={items}
        getKey={(user) => user.id}
        empty={getEmptyState()}
        renderItem={(user) => (
          <UserCard
            user={user}
            description={describeUser(user)}
            isSelected={user.id === selectedId}
            onPress={() => onSelect(user.id)}
          />
        )}
      />
    </Screen>
  );
}
