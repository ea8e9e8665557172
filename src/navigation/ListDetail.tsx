import {
  StackActions,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import { Fragment, use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { PaneContext, type Pane } from '@/contexts/PaneContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/theme/useColors';
import type { SelectionParams } from './screenTable';

export interface Selection {
  selectedId: string | undefined;
  onSelect(id: string): void;
}

export interface DetailProps {
  id: string;
  /** Replaces the detail with another, as for "Submit and next". */
  onSelect(id: string): void;
  onClose(): void;
}

interface ListDetailProps {
  renderList(selection: Selection): ReactNode;
  renderDetail(props: DetailProps): ReactNode;
  /** Fills the detail pane while nothing is selected. Beside an empty list, only its icon shows. */
  placeholder?: EmptyStateProps;
  /** Is selected in place of a placeholder, where both panes show. */
  defaultId?: string;
  /** The list pane's share of the window's width. */
  listShare?: number;
}

function Placeholder({ isListEmpty, ...props }: EmptyStateProps & { isListEmpty: boolean }) {
  if (!isListEmpty) return <EmptyState {...props} />;
  return (
    <Column align="center" justify="center" fill>
      <IconTile name={props.icon} tone="neutral" size={64} isRound />
    </Column>
  );
}

/**
 * A list and its detail: side by side from 768 pt, and otherwise the detail is pushed. The selection is the route's
 * `selectedId` param, and the detail keeps its position in the tree, so resizing loses no input.
 */
export function ListDetail({
  renderList,
  renderDetail,
  placeholder,
  defaultId,
  listShare = 0.3,
}: ListDetailProps) {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<Record<string, SelectionParams>>>();
  const route = useRoute();
  const parentPane = use(PaneContext);
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const listWidth = Math.max(300, useWindowDimensions().width * listShare);
  const routeId = (route.params as SelectionParams)?.selectedId;
  const selectedId = routeId ?? (isWide ? defaultId : undefined);
  // A screen that was pushed for one record returns to its opener, not to a list of its own.
  const [wasPushedForDetail] = useState(routeId !== undefined && parentPane.onBack !== undefined);
  const [isListEmpty, setIsListEmpty] = useState(false);

  const replaceSelection = useCallback(
    (id?: string) => navigation.setParams({ selectedId: id }),
    [navigation],
  );
  const closeDetail = useCallback(
    () => (wasPushedForDetail && !isWide ? navigation.goBack() : replaceSelection(undefined)),
    [isWide, navigation, replaceSelection, wasPushedForDetail],
  );
  const selectFromList = useCallback(
    (id: string) => {
      if (isWide) return replaceSelection(id);
      // The second tap of a double tap arrives before the pushed screen covers the list.
      if (!navigation.isFocused()) return;
      navigation.dispatch(
        StackActions.push(route.name.replace(/Tab$/, ''), { ...route.params, selectedId: id }),
      );
    },
    [isWide, navigation, replaceSelection, route.name, route.params],
  );

  const showsOnlyDetail = !isWide && selectedId !== undefined;
  useAndroidBack(isFocused && showsOnlyDetail ? closeDetail : undefined);

  const listPane = useMemo<Pane>(
    () => ({ ...parentPane, kind: isWide ? 'list' : 'single', onEmptyChange: setIsListEmpty }),
    [isWide, parentPane],
  );
  const detailPane = useMemo<Pane>(
    () => ({
      ...parentPane,
      kind: isWide ? 'detail' : 'single',
      listWidth: isWide ? listWidth : undefined,
      onBack: isWide ? undefined : closeDetail,
    }),
    [closeDetail, isWide, listWidth, parentPane],
  );

  return (
    <View style={styles.panes}>
      <View
        style={[
          isWide ? [styles.listPane, { width: listWidth }] : styles.pane,
          showsOnlyDetail && styles.hidden,
        ]}
      >
        {!(showsOnlyDetail && wasPushedForDetail) && (
          <PaneContext value={listPane}>
            {renderList({ selectedId, onSelect: selectFromList })}
          </PaneContext>
        )}
      </View>
      {selectedId !== undefined && (
        <View style={styles.pane}>
          <PaneContext value={detailPane}>
            <Fragment key={selectedId}>
              {renderDetail({ id: selectedId, onSelect: replaceSelection, onClose: closeDetail })}
            </Fragment>
          </PaneContext>
        </View>
      )}
      {selectedId === undefined && isWide && placeholder && (
        <Placeholder {...placeholder} isListEmpty={isListEmpty} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  listPane: { borderRightWidth: 1, borderColor: colors.divider },
  hidden: { display: 'none' },
}));
