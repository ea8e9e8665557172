import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CoverageCell, CoverageRow } from '@/hooks/criteria/useCriteriaSets';
import type { Selection } from '@/navigation/ListDetail';
import { createThemedStyles } from '@/theme/useColors';
import { joinDetails } from '@/utils/format';
import { describeCell } from './coverageCells';

interface CoverageListRowProps {
  cell: CoverageCell;
  isSelected: boolean;
  onPress(): void;
}

/** Unlike a `ListRow`, it is announced with its grade, which is only in the group's title on screen. */
function CoverageListRow({ cell, isSelected, onPress }: CoverageListRowProps) {
  const styles = useStyles();
  const { isUncovered, badge, criteria, people, accessibilityLabel } = describeCell(cell);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Column gap={2} fill>
        <Text variant="cardTitle">{cell.courseName}</Text>
        <Row gap={4}>
          {isUncovered && <Icon name="alert-triangle" size={14} color="error" />}
          <Text variant="caption" color={isUncovered ? 'danger' : 'secondary'}>
            {joinDetails(criteria, people)}
          </Text>
        </Row>
      </Column>
      <Badge {...badge} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function CoverageList({ rows, selectedId, onSelect }: Selection & { rows: CoverageRow[] }) {
  return rows.map(({ grade, cells }) => (
    <ListGroup key={grade.id} title={grade.name}>
      {cells.map((cell) => (
        <CoverageListRow
          key={cell.id}
          cell={cell}
          isSelected={cell.id === selectedId}
          onPress={() => onSelect(cell.id)}
        />
      ))}
    </ListGroup>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.selected },
}));
