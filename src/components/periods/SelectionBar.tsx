import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface SelectionBarProps {
  selectedCount: number;
  totalCount: number;
  onSelectAll(isSelected: boolean): void;
}

export function SelectionBar({ selectedCount, totalCount, onSelectAll }: SelectionBarProps) {
  const { t } = useTranslation();
  const isAllSelected = selectedCount > 0 && selectedCount === totalCount;
  return (
    <Row>
      <Text variant="label" fill>
        {t('periods.selectedCount', { count: selectedCount })}
      </Text>
      <Button
        variant="link"
        label={t(isAllSelected ? 'common.clear' : 'periods.selectAll')}
        onPress={() => onSelectAll(!isAllSelected)}
      />
    </Row>
  );
}
