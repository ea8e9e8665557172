import { ListGroup, ListRow, type ListRowProps } from './ListGroup';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'tone' | 'isDisabled'
> & { onPress(): void };

/** A menu. Falsy entries are skipped, so that an action can be conditional. */
export function ActionSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: (SheetAction | false | undefined)[] }) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.title}
                {...action}
                hidesChevron
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
