import type { ReactNode } from 'react';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { CaptionedText } from './CaptionedText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const icons = {
  radio: { checked: 'check-circle', unchecked: 'circle' },
  checkbox: { checked: 'check-square', unchecked: 'square' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof icons;
  label: string;
  description?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  label,
  description,
  leading,
  isChecked,
  onPress,
}: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      style={[styles.row, isChecked && styles.checked]}
      onPress={() => onPress()}
    >
      {leading}
      <CaptionedText
        text={label}
        caption={description}
        variant={isChecked ? 'cardTitle' : 'reading'}
      />
      <Icon
        name={icons[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'secondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.card,
  },
  checked: { backgroundColor: colors.selected },
}));
