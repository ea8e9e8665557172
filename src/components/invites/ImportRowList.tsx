import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { useContentStyle } from '@/components/ui/screenContent';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { formatNumber } from '@/utils/format';
import { ImportRowCard } from './ImportRowCard';

const groupsByStatus = {
  ready: 'ready',
  invited: 'invited',
  invalid: 'invalid',
  existing: 'skipped',
  duplicate: 'skipped',
  former: 'skipped',
} as const;

const groupColors = {
  ready: 'success',
  invited: 'success',
  invalid: 'error',
  skipped: 'secondary',
} as const;

type Group = keyof typeof groupColors;

/** Each row's outcome, in three groups. It opens on the rows that need fixing, if there are any. */
export function ImportRowList({
  result,
  header,
}: {
  result: Schemas['InviteImportResult'];
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [chosenGroup, setChosenGroup] = useState<Group>();
  const listRows = (group: Group) =>
    result.rows.filter((row) => groupsByStatus[row.status] === group);
  const successGroup = result.importId ? 'invited' : 'ready';
  const groups: Group[] = [successGroup, 'invalid', 'skipped'];
  const firstGroup = (['invalid', successGroup] as const).find(
    (group) => listRows(group).length > 0,
  );
  const shownGroup = chosenGroup ?? firstGroup ?? 'skipped';
  const rows = listRows(shownGroup);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ImportRowCard row={item} />
        </View>
      )}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState
          icon="inbox"
          tone="neutral"
          title={t('invites.import.noRows')}
          message={t('invites.import.noRowsHint')}
        />
      }
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <Row align="stretch">
            {groups.map((group) => {
              const rowCount = listRows(group).length;
              return (
                <Card
                  key={group}
                  isSelected={group === shownGroup}
                  style={styles.group}
                  onPress={() => setChosenGroup(group)}
                >
                  <Text variant="title" color={rowCount > 0 ? groupColors[group] : 'secondary'}>
                    {formatNumber(rowCount)}
                  </Text>
                  <Text variant="caption" color="secondary">
                    {t(`invites.import.groups.${group}`)}
                  </Text>
                </Card>
              );
            })}
          </Row>
          {shownGroup === 'invalid' && rows.length > 0 && (
            <Hint message={t('invites.import.problemsHint')} />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 12 },
  item: { paddingBottom: 8 },
  group: { flex: 1, gap: 2, padding: 12 },
});
