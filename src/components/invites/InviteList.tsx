import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { useInvites, useIsBulkResendPending } from '@/hooks/invites/useInvites';
import { useInviteWrites } from '@/hooks/invites/useInviteWrites';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { InviteCard } from './InviteCard';
import { InviteFilters, type InviteChipFilter } from './InviteFilters';
import { InviteProgressCard } from './InviteProgressCard';

const resendableStatuses: Schemas['InviteStatusFilter'][] = [
  'not_joined',
  'mail_failed',
  'expired',
  'sent',
];

export function InviteList({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialStatus = useRouteParams<'Invites'>()?.status ?? 'not_joined';
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState<InviteChipFilter>({ status: initialStatus });
  const filter = { ...chipFilter, search: useDebouncedValue(searchText.trim()) || undefined };
  const { query, invites, counts } = useInvites(filter);
  const isResendPending = useIsBulkResendPending();
  const { resendInvites } = useInviteWrites();
  const matchCount = counts?.[filter.status] ?? 0;

  function getEmptyState(): EmptyStateProps {
    if (filter.status !== 'not_joined' || filter.storeId || filter.search) {
      return {
        icon: 'search',
        tone: 'neutral',
        title: t('common.noMatches'),
        message: t('common.noMatchesHint'),
      };
    }
    // The first accepted invite is the admin's own.
    return counts && counts.accepted > 1
      ? {
          icon: 'check',
          tone: 'success',
          title: t('invites.list.allJoinedTitle'),
          message: t('invites.list.allJoinedMessage'),
        }
      : {
          icon: 'user-plus',
          title: t('invites.list.emptyTitle'),
          message: t('invites.list.emptyMessage'),
        };
  }

  const resendAllButton = resendableStatuses.includes(filter.status) && (
    <Button
      label={t('invites.list.resendAll')}
      variant="link"
      icon="send"
      // While another filter loads, `matchCount` is still that of the previous one.
      isDisabled={query.isPlaceholderData}
      onPress={() => resendInvites(filter, matchCount)}
    />
  );

  return (
    <Screen
      title={t('invites.title')}
      scrolls={false}
      toolbar={
        <>
          <SearchField
            label={t('invites.list.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <InviteFilters filter={chipFilter} counts={counts} onChange={setChipFilter} />
        </>
      }
      footer={
        <>
          <Button
            label={t('invites.list.import')}
            variant="secondary"
            icon="upload"
            fill
            onPress={() => navigation.navigate('ImportInvites')}
          />
          <Button
            label={t('invites.list.invite')}
            icon="user-plus"
            fill
            onPress={() => navigation.navigate('NewInvite')}
          />
        </>
      }
    >
      <QueryList
        // A new search starts at the top of the list.
        key={JSON.stringify(filter)}
        query={query}
        items={invites}
        getKey={(invite) => invite.id}
        empty={getEmptyState()}
        header={
          counts &&
          matchCount > 0 && (
            <>
              {!filter.search && <InviteProgressCard counts={counts} />}
              <SectionHeader
                title={t('common.peopleCount', { count: matchCount })}
                trailing={isResendPending ? <PendingBadge /> : resendAllButton}
              />
            </>
          )
        }
        renderItem={(invite) => (
          <InviteCard
            invite={invite}
            isSelected={invite.id === selectedId}
            onPress={() => onSelect(invite.id)}
          />
        )}
      />
    </Screen>
  );
}
