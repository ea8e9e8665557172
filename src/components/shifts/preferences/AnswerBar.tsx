import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import type { DayPreference } from '@/utils/shifts';
import { preferenceKinds, preferenceStyles } from '../preferenceStyles';

interface AnswerBarProps {
  selectedCount: number;
  onChoose(kind: DayPreference['kind']): void;
  /** Absent when no selected day has an answer. */
  onClear?(): void;
  onDeselect(): void;
}

/** Replaces the submit button while days are selected. */
export function AnswerBar({ selectedCount, onChoose, onClear, onDeselect }: AnswerBarProps) {
  const { t } = useTranslation();
  const { tones } = useColors();
  return (
    <Column gap={4} fill style={styles.bar}>
      <Row>
        <Text aria-live="polite" variant="cardTitle" fill>
          {t('shifts.preferences.selectedCount', { count: selectedCount })}
        </Text>
        {onClear && (
          <Button label={t('shifts.preferences.clearAnswer')} variant="link" onPress={onClear} />
        )}
        <IconButton icon="x" label={t('shifts.preferences.deselect')} onPress={onDeselect} />
      </Row>
      <Row align="stretch">
        {preferenceKinds.map((kind) => {
          const { tone, icon } = preferenceStyles[kind];
          return (
            <Touchable
              key={kind}
              style={[styles.answer, { backgroundColor: tones[tone].fill }]}
              onPress={() => onChoose(kind)}
            >
              <Icon name={icon} color={tone} />
              <Text variant="label" color={tone} align="center" maxFontSizeMultiplier={1.3}>
                {t(`shifts.kinds.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -8 },
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: radius.card,
  },
});
