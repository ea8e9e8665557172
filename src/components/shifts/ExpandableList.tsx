import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount: number;
  /** Must give its element a `key`. */
  renderItem(item: Item): ReactNode;
}

/** The first `initialCount` items, with a button for the rest. */
export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, initialCount);
  return (
    <Column gap={8}>
      {visibleItems.map((item) => renderItem(item))}
      {visibleItems.length < items.length && (
        <Button
          label={t('shifts.showAll', { count: items.length })}
          variant="link"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
