import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { formatDate, joinDetails } from '@/utils/format';
import { formatTimeRange } from '@/utils/shifts';
import { ExpandableList } from '../ExpandableList';

type CopyResult = Schemas['ShiftCopyResult'];

/** What a copy would add, and the skipped shifts under each reason. */
export function CopyPreview({ copiedCount, skipped }: CopyResult) {
  const { t } = useTranslation();
  const [openReason, setOpenReason] = useState<string>();
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  if (copiedCount + skipped.length === 0) return <Hint message={t('shifts.copy.nothingToCopy')} />;

  function renderReason(reason: (typeof reasons)[number]) {
    const shifts = skipped.filter((shift) => shift.reason === reason);
    const isOpen = reason === openReason;
    return (
      <Column key={reason} gap={0}>
        <ListRow
          title={t(`shifts.copy.reasons.${reason}`)}
          hidesChevron
          trailing={
            <>
              <Badge label={String(shifts.length)} tone="warning" />
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
            </>
          }
          onPress={() => setOpenReason(isOpen ? undefined : reason)}
        />
        {isOpen && (
          <Column style={styles.shifts}>
            <ExpandableList
              items={shifts.map((shift, index) => ({ ...shift, index }))}
              initialCount={8}
              renderItem={(shift) => (
                <Text key={shift.index} color="secondary">
                  {joinDetails(
                    shift.displayName,
                    formatDate(shift.date, 'withWeekday'),
                    formatTimeRange(shift),
                  )}
                </Text>
              )}
            />
          </Column>
        )}
      </Column>
    );
  }

  return (
    <Column gap={8}>
      <Banner
        tone={copiedCount > 0 ? 'success' : 'warning'}
        title={t('shifts.copy.willAdd', { count: copiedCount })}
        message={
          skipped.length > 0
            ? t('shifts.copy.skipped', { count: skipped.length })
            : t('shifts.copy.noneSkipped')
        }
      />
      {reasons.length > 0 && <ListGroup>{reasons.map(renderReason)}</ListGroup>}
    </Column>
  );
}

const styles = StyleSheet.create({ shifts: { paddingHorizontal: 16, paddingBottom: 12 } });
