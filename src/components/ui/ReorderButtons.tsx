import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Row } from './Layout';

interface ReorderButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
}

export function ReorderButtons({ name, index, itemCount, onMove }: ReorderButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      <IconButton
        icon="arrow-up"
        variant="secondary"
        label={t('common.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="secondary"
        label={t('common.moveDown', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
