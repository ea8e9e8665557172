import { useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CoverageRow } from '@/hooks/criteria/useCriteriaSets';
import { useIsWide } from '@/hooks/useIsWide';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Selection } from '@/navigation/ListDetail';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { describeCell } from './coverageCells';
import { CoverageList } from './CoverageList';

const GRADE_LABEL_WIDTH = 68;
const CELL_MIN_WIDTH = 92;
const CELL_GAP = 8;

interface CoverageMatrixProps extends Selection {
  rows: CoverageRow[];
}

function CoverageGrid({ rows, selectedId, onSelect }: CoverageMatrixProps) {
  const styles = useStyles();
  return (
    <Column gap={CELL_GAP}>
      <Row aria-hidden gap={CELL_GAP} align="flex-end">
        <View style={styles.gradeLabel} />
        {rows[0]?.cells.map((cell) => (
          <Text key={cell.id} variant="overline" color="secondary" numberOfLines={2} fill>
            {cell.courseName}
          </Text>
        ))}
      </Row>
      {rows.map(({ grade, cells }) => (
        <Row key={grade.id} gap={CELL_GAP} align="stretch">
          <Column aria-hidden justify="center" style={styles.gradeLabel}>
            <Text variant="label">{grade.name}</Text>
          </Column>
          {cells.map((cell) => {
            const { isUncovered, badge, criteria, people, accessibilityLabel } = describeCell(cell);
            return (
              <Touchable
                key={cell.id}
                aria-label={accessibilityLabel}
                style={[
                  styles.cell,
                  cell.status === 'unused' && styles.unused,
                  isUncovered && styles.uncovered,
                  cell.id === selectedId && styles.selected,
                ]}
                onPress={() => onSelect(cell.id)}
              >
                <Badge {...badge} />
                <View>
                  {criteria && (
                    <Text variant="caption" color="secondary">
                      {criteria}
                    </Text>
                  )}
                  <Text variant="caption" color={isUncovered ? 'danger' : 'secondary'}>
                    {people}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

/** A grid on a tablet where every course fits, and otherwise a list grouped by grade. */
export function CoverageMatrix(props: CoverageMatrixProps) {
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const courseCount = props.rows[0]?.cells.length ?? 0;
  const gridWidth = GRADE_LABEL_WIDTH + courseCount * (CELL_MIN_WIDTH * fontScale + CELL_GAP);
  return (
    <Column gap={16} onLayout={onLayout}>
      {isWide && (width === 0 || width >= gridWidth) ? (
        <CoverageGrid {...props} />
      ) : (
        <CoverageList {...props} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gradeLabel: { width: GRADE_LABEL_WIDTH },
  cell: {
    flex: 1,
    minHeight: 84,
    gap: 6,
    padding: 10,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  unused: {
    borderStyle: 'dashed',
    borderColor: colors.tones.neutral.edge,
    backgroundColor: colors.background,
  },
  uncovered: { borderColor: colors.tones.danger.edge },
  selected: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
}));
