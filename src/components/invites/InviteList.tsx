import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useInvites, useIsInvitePending } from '@/hooks/invites/useInvites';
import { useInviteWrites } from '@/hooks/invites/useInviteWrites';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { InviteCard } from './InviteCard';
import { InviteProgressCard } from './InviteProgressCard';

type StatusFilter = Schemas['InviteStatusFilter'];

/** Those that need the admin come first. */
const statusFilters: StatusFilter[] = [
  'not_joined',
  'mail_failed',
  'expired',
  'sending',
  'sent',
  'accepted',
  'revoked',
];
const resendableFilters: StatusFilter[] = ['not_joined', 'mail_failed', 'expired', 'sent'];

export function InviteList({ selectedId, onSelect }: Selection) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialStatus = useRouteParams<'Invites'>()?.status;
  const [status, setStatus] = useState(initialStatus ?? 'not_joined');
  const [storeId, setStoreId] = useState<string>();
  const [search, setSearch] = useState('');
  const filter = { status, storeId, search: useDebouncedValue(search.trim()) || undefined };
  const { query, invites, counts } = useInvites(filter);
  const stores = useOrganization().data?.stores;
  const isInvitePending = useIsInvitePending();
  const isResendPending = usePendingWrites('POST /invites/resend').length > 0;
  const { resendInvites } = useInviteWrites();
  const matchCount = counts?.[status] ?? 0;

  function getEmptyState(): EmptyStateProps {
    if (status !== 'not_joined' || storeId || filter.search) {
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

  const resendAllButton = resendableFilters.includes(status) && (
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
          <SearchField label={t('invites.list.search')} value={search} onChange={setSearch} />
          <ChipRow>
            <FilterChip
              label={t('common.store')}
              options={buildUnitOptions(stores, storeId)}
              value={storeId}
              onChange={setStoreId}
            />
            {statusFilters
              .filter((option) => option === 'not_joined' || option === status || counts?.[option])
              .map((option) => {
                const name = t(`invites.statuses.${option}`);
                return (
                  <Chip
                    key={option}
                    label={
                      counts
                        ? t('invites.list.statusCount', { status: name, count: counts[option] })
                        : name
                    }
                    isSelected={option === status}
                    onPress={() => setStatus(option)}
                  />
                );
              })}
          </ChipRow>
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
            isPending={isInvitePending(invite)}
            isSelected={invite.id === selectedId}
            onPress={() => onSelect(invite.id)}
          />
        )}
      />
    </Screen>
  );
}
