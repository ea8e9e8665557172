import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface SelectionBarProps {
  selectedCount: number;
  totalCount: number;
  /** True when the list has pages beyond the `totalCount` rows that can be selected. */
  isPartial?: boolean;
  onSelectAll(isSelected: boolean): void;
}

export function SelectionBar({
  selectedCount,
  totalCount,
  isPartial,
  onSelectAll,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const isAllSelected = selectedCount > 0 && selectedCount === totalCount;
  const selectLabel = isPartial ? t('periods.selectFirst', { totalCount }) : t('periods.selectAll');
  return (
    <Row>
      <Text variant="label" fill>
        {t('periods.selectedCount', { count: selectedCount })}
      </Text>
      <Button
        variant="link"
        label={isAllSelected ? t('common.clear') : selectLabel}
        onPress={() => onSelectAll(!isAllSelected)}
      />
    </Row>
  );
}
