import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={styles.box}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingLeft: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
