import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFlags, usePendingFollowUps } from '@/hooks/hygiene/useFlags';
import type { Selection } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { formatDate, joinDetails } from '@/utils/format';
import { formatTemperature } from '@/utils/temperature';
import type { ScreenFrame } from './screenFrame';

interface FlagListProps extends Selection {
  frame: ScreenFrame;
  storeId: string | undefined;
}

export function FlagList({ frame, storeId, selectedId, onSelect }: FlagListProps) {
  const { t } = useTranslation();
  const [isResolved, setIsResolved] = useState(false);
  const { query, items } = useFlags(storeId, isResolved);
  const emptyKey = isResolved ? 'emptyResolved' : 'emptyUnresolved';
  return (
    <Screen {...frame} scrolls={false}>
      <QueryList
        query={query}
        items={items}
        getKey={(flag) => flag.id}
        header={
          <Row wrap>
            <Chip
              label={t('hygiene.flags.unresolved')}
              isSelected={!isResolved}
              onPress={() => setIsResolved(false)}
            />
            <Chip
              label={t('hygiene.flags.resolved')}
              isSelected={isResolved}
              onPress={() => setIsResolved(true)}
            />
          </Row>
        }
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: t(`hygiene.flags.${emptyKey}Title`),
          message: t(`hygiene.flags.${emptyKey}Message`),
        }}
        renderItem={(flag) => (
          <FlagRow
            flag={flag}
            showsStore={storeId === undefined}
            isSelected={flag.checkId === selectedId}
            onPress={() => onSelect(flag.checkId)}
          />
        )}
      />
    </Screen>
  );
}

interface FlagRowProps {
  flag: Schemas['HygieneFlag'];
  showsStore: boolean;
  isSelected: boolean;
  onPress(): void;
}

function FlagRow({ flag, showsStore, ...cardProps }: FlagRowProps) {
  const { t } = useTranslation();
  const isPending = usePendingFollowUps(flag.id).length > 0;
  const { label, temperature } = flag.item;
  const [report, ...laterFollowUps] = flag.followUps;

  function renderBadge() {
    if (isPending) return <PendingBadge />;
    if (flag.resolvedAt) return <Badge tone="success" label={t('hygiene.flags.resolved')} />;
    const reading = report?.reading ?? undefined;
    const hasReading = temperature && reading !== undefined;
    return (
      <Badge
        tone="danger"
        label={hasReading ? formatTemperature(reading, temperature.unit) : t('hygiene.ng')}
      />
    );
  }

  return (
    <ItemCard
      {...cardProps}
      edge={flag.resolvedAt ? 'success' : 'danger'}
      title={label}
      description={joinDetails(formatDate(flag.date, 'withWeekday'), showsStore && flag.storeName)}
      trailing={renderBadge()}
    >
      <Text numberOfLines={2}>{report?.note}</Text>
      {laterFollowUps.length > 0 && (
        <Row gap={6}>
          <Icon name="message-square" size={16} />
          <Text variant="caption" color="secondary">
            {t('hygiene.flags.followUpCount', { count: laterFollowUps.length })}
          </Text>
        </Row>
      )}
    </ItemCard>
  );
}
