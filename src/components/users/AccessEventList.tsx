import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useNow';
import { useAccessEvents } from '@/hooks/users/useAccessEvents';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { addDays } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { AccessEventCard } from './AccessEventCard';

const actions = [
  'invited',
  'changed',
  'disabled',
  'enabled',
  'joined',
  'invite_resent',
  'invite_revoked',
] as const;

/** The company's access log, or with `userId` one person's. */
export function AccessEventList({ userId, selectedId, onSelect }: Selection & { userId?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [action, setAction] = useState<Schemas['AccessAction']>();
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { query, events } = useAccessEvents({ userId, search, action });

  function formatDay(date: string): string {
    if (date === today) return t('common.today');
    return date === addDays(today, -1) ? t('common.yesterday') : formatDate(date, 'medium');
  }

  return (
    <Screen
      title={t(userId ? 'users.access.history' : 'users.log.title')}
      subtitle={userId ? events?.[0]?.user.name : t('users.log.description')}
      scrolls={false}
      toolbar={
        !userId && (
          <>
            <SearchField
              label={t('users.log.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <ChipRow>
              {actions.map((value) => (
                <Chip
                  key={value}
                  label={t(`users.log.actions.${value}`)}
                  isSelected={value === action}
                  onPress={() => setAction(value === action ? undefined : value)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
    >
      <QueryList
        key={`${action} ${search}`}
        query={query}
        items={events}
        getKey={(event) => String(event.id)}
        empty={
          search || action
            ? { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') }
            : {
                icon: 'shield',
                title: t('users.log.emptyTitle'),
                message: t('users.log.emptyMessage'),
              }
        }
        renderItem={(event) => (
          <>
            {event.headingDate && (
              <Text role="heading" variant="overline" color="secondary" style={styles.heading}>
                {formatDay(event.headingDate)}
              </Text>
            )}
            <AccessEventCard
              event={event}
              isSelected={!userId && event.user.id === selectedId}
              onPress={() => onSelect(event.user.id)}
            />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: 8, marginLeft: 4 } });
