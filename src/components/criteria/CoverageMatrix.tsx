import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CellStatus, CoverageCell, CoverageRow } from '@/hooks/criteria/useCriteriaSets';
import { useIsWide } from '@/hooks/useIsWide';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Selection } from '@/navigation/ListDetail';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { getSetName } from '@/utils/criteria';
import { joinDetails } from '@/utils/format';

const GRADE_LABEL_WIDTH = 68;
const CELL_MIN_WIDTH = 92;
const CELL_GAP = 8;

const statusTones: Record<CellStatus, Tone> = {
  published: 'success',
  draft: 'warning',
  pending: 'warning',
  missing: 'danger',
  unused: 'neutral',
};

interface CoverageMatrixProps extends Selection {
  rows: CoverageRow[];
}

function useCellText() {
  const { t } = useTranslation();
  return ({ status, criterionCount, userCount }: CoverageCell) => ({
    badge: { label: t(`criteria.statuses.${status}`), tone: statusTones[status] },
    criteria: criterionCount > 0 && t('criteria.criterionCount', { count: criterionCount }),
    people:
      userCount > 0 ? t('common.peopleCount', { count: userCount }) : t('criteria.coverage.nobody'),
  });
}

/** People without published criteria cannot be evaluated, even while a draft exists. */
function isUncovered(cell: CoverageCell): boolean {
  return cell.version === 0 && cell.userCount > 0;
}

function CoverageGrid({ rows, selectedId, onSelect }: CoverageMatrixProps) {
  const styles = useStyles();
  const getCellText = useCellText();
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
            const { badge, criteria, people } = getCellText(cell);
            return (
              <Touchable
                key={cell.id}
                aria-label={joinDetails(getSetName(cell), badge.label, criteria, people)}
                style={[
                  styles.cell,
                  cell.status === 'unused' && styles.unused,
                  isUncovered(cell) && styles.uncovered,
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
                  <Text variant="caption" color={isUncovered(cell) ? 'danger' : 'secondary'}>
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

function CoverageList({ rows, selectedId, onSelect }: CoverageMatrixProps) {
  const getCellText = useCellText();
  return rows.map(({ grade, cells }) => (
    <ListGroup key={grade.id} title={grade.name}>
      {cells.map((cell) => {
        const { badge, criteria, people } = getCellText(cell);
        return (
          <CoverageListRow
            key={cell.id}
            cell={cell}
            badge={badge}
            details={joinDetails(criteria, people)}
            isSelected={cell.id === selectedId}
            onPress={() => onSelect(cell.id)}
          />
        );
      })}
    </ListGroup>
  ));
}

interface CoverageListRowProps {
  cell: CoverageCell;
  badge: BadgeProps;
  details: string;
  isSelected: boolean;
  onPress(): void;
}

/** Unlike a `ListRow`, it is announced with its grade, which is only in the group's title on screen. */
function CoverageListRow({ cell, badge, details, isSelected, onPress }: CoverageListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinDetails(getSetName(cell), badge.label, details)}
      style={[styles.listRow, isSelected && styles.selectedListRow]}
      onPress={onPress}
    >
      {isUncovered(cell) && <Icon name="alert-triangle" color="error" />}
      <Column gap={2} fill>
        <Text variant="cardTitle">{cell.courseName}</Text>
        <Text variant="caption" color={isUncovered(cell) ? 'danger' : 'secondary'}>
          {details}
        </Text>
      </Column>
      <Badge {...badge} />
      <Icon name="chevron-right" />
    </Touchable>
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
  listRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  selectedListRow: { backgroundColor: colors.selected },
}));
