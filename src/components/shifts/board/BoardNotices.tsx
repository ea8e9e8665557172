import { useTranslation } from 'react-i18next';
import { ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/types';
import {
  buildShiftTarget,
  isFlagged,
  listAssignments,
  type Board,
  type ShiftTarget,
} from '@/utils/shiftBoard';

interface BoardNoticesProps {
  board: Board;
  onOpenShift(target: ShiftTarget): void;
}

/** What the manager must attend to before the board is right: missing slots, and shifts of people who left. */
export function BoardNotices({ board, onOpenShift }: BoardNoticesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flagged = listAssignments(board.people).filter(
    (assignment) => isFlagged(assignment) && !assignment.shift.pending,
  );
  const [firstFlagged] = flagged;
  return (
    <>
      {firstFlagged && (
        <ItemCard
          edge="danger"
          title={t('shifts.board.flagged', { count: flagged.length })}
          description={t('shifts.board.flaggedHint', { count: flagged.length })}
          leading={<IconTile name="user-x" tone="danger" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => onOpenShift(buildShiftTarget(firstFlagged))}
        />
      )}
      {board.slots.length === 0 && (
        <ItemCard
          edge="info"
          title={t('shifts.setup.emptyTitle')}
          description={t('shifts.board.noSlots')}
          leading={<IconTile name="sliders" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('ShiftSetup', { storeId: board.shiftMonth.storeId })}
        />
      )}
    </>
  );
}
