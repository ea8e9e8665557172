import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingBadge } from '@/components/ui/Badge';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { findUnitName, useOrganization } from '@/hooks/organization/useOrganization';
import { useCareerEntries } from '@/hooks/users/useUserRecords';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useColors';
import { formatDate, formatRange, joinDetails } from '@/utils/format';
import { CareerEntrySheet } from './CareerEntrySheet';
import { ProfileItems, ProfileSection } from './ProfileSection';
import { RowContainer } from './RowContainer';

type CareerEntry = Schemas['CareerEntry'];

const markers: Record<CareerEntry['kind'], { name: IconName; tone: Tone }> = {
  joined: { name: 'flag', tone: 'violet' },
  transfer: { name: 'map-pin', tone: 'info' },
  promotion: { name: 'trending-up', tone: 'success' },
  grade_change: { name: 'bar-chart', tone: 'info' },
  course_change: { name: 'git-branch', tone: 'warning' },
  manual: { name: 'briefcase', tone: 'neutral' },
};

interface TimelineRowProps {
  entry: CareerEntry & { isPending: boolean };
  storeName: string | undefined;
  isLast: boolean;
  onPress?(): void;
}

function TimelineRow({ entry, storeName, isLast, onPress }: TimelineRowProps) {
  const styles = useStyles();
  const from = formatDate(entry.from, 'medium');
  return (
    <RowContainer style={styles.row} onPress={onPress}>
      <Column gap={0} align="center">
        <IconTile {...markers[entry.kind]} size={28} isRound />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap={2} fill style={styles.text}>
        <Text variant="label">{entry.text}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(
            entry.to ? formatRange(from, formatDate(entry.to, 'medium')) : from,
            storeName,
          )}
        </Text>
        {entry.isPending && <PendingBadge />}
      </Column>
      {onPress && (
        <View style={styles.text}>
          <Icon name="chevron-right" size={18} />
        </View>
      )}
    </RowContainer>
  );
}

export function CareerSection({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const entries = useCareerEntries(profile);
  const stores = useOrganization().data?.stores;
  const canEdit = profile.allowedActions.includes('edit');
  const [sheet, setSheet] = useState<{ entry?: CareerEntry }>();
  return (
    <ProfileSection
      icon="briefcase"
      tone="success"
      title={t('users.career.title')}
      addAction={canEdit && { label: t('users.career.add'), onPress: () => setSheet({}) }}
    >
      <ProfileItems
        items={entries}
        previewCount={6}
        emptyMessage={t('users.career.empty')}
        renderItem={(entry, isLast) => (
          <TimelineRow
            entry={entry}
            storeName={findUnitName(stores, entry.storeId)}
            isLast={isLast}
            onPress={canEdit ? () => setSheet({ entry }) : undefined}
          />
        )}
      />
      {sheet && (
        <CareerEntrySheet {...sheet} profile={profile} onClose={() => setSheet(undefined)} />
      )}
    </ProfileSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The left padding centers the markers under the section's icon.
  row: { flexDirection: 'row', gap: 16, paddingLeft: 4 },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { paddingTop: 4, paddingBottom: 14 },
}));
