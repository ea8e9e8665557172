import { useTranslation } from 'react-i18next';
import { BoardView } from '@/components/shifts/board/BoardView';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useShiftBoard } from '@/hooks/shifts/useShiftBoard';
import { useRouteParams } from '@/navigation/types';

export function ShiftBoardScreen() {
  const { t } = useTranslation();
  const query = useShiftBoard(useRouteParams<'ShiftBoard'>().shiftMonthId);
  return (
    <QueryScreen title={t('shifts.board.title')} query={query}>
      {(board) => (
        <BoardView key={board.shiftMonth.id} storedBoard={board} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
