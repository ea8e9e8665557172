import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/theme/metrics';
import { joinDetails } from '@/utils/format';
import type { Assignment } from '@/utils/shiftBoard';
import { formatTimeRange } from '@/utils/shifts';
import { getPersonMark, listShiftMarks } from './shiftMarks';

export function AssignmentRow({ person, shift, onPress }: Assignment & { onPress(): void }) {
  const marks = [listShiftMarks({ person, shift }), getPersonMark(person) ?? []].flat();
  return (
    <Touchable style={styles.row} disabled={shift.pending === 'removal'} onPress={onPress}>
      <Avatar name={person.displayName} size={36} />
      <Column gap={2} fill>
        <Text variant="label">{person.displayName}</Text>
        <Row gap={6} wrap>
          <Text variant="caption" color="secondary">
            {joinDetails(formatTimeRange(shift), shift.position)}
          </Text>
          {marks.map((mark) => (
            <Badge key={mark.label} {...mark} />
          ))}
        </Row>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
