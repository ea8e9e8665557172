import { useTranslation } from 'react-i18next';
import { ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatDate, formatRange, joinDetails } from '@/utils/format';
import { isOvernight } from '@/utils/shifts';
import { weekdays } from '@/utils/weekdays';

export function SetupSlotCard({ slot, onPress }: { slot: Schemas['ShiftSlot']; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ItemCard
      title={slot.name}
      description={joinDetails(
        formatRange(slot.start, slot.end),
        isOvernight(slot) && t('shifts.overnight'),
      )}
      leading={<IconTile name={isOvernight(slot) ? 'moon' : 'clock'} />}
      trailing={<Icon name="edit-2" size={18} />}
      onPress={onPress}
    >
      <Row gap={4}>
        {weekdays.map(({ date, index }) => (
          <Column key={date} gap={0} align="center" fill style={styles.weekday}>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
              {slot.headcounts[index] || '–'}
            </Text>
          </Column>
        ))}
      </Row>
    </ItemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekday: { paddingVertical: 6, borderRadius: radius.inset, backgroundColor: colors.inset },
}));
