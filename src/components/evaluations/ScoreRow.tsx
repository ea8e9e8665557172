import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { TOUCH_TARGET } from '@/theme/metrics';
import { ScoreLevelSheet, type ScoreInputProps } from './ScoreLevelList';
import { ScorePicker } from './ScorePicker';

/** From this width, at normal text size, the title, the badges and the picker share one line. */
const INLINE_MIN_WIDTH = 600;

interface ScoreRowProps extends ScoreInputProps {
  /** Earlier scores of the criterion, for comparison. */
  badges: ReactNode;
  /** Replaces the weight. */
  error?: string;
  note?: string;
}

/** One criterion as an evaluator scores it. Its title opens the meaning of each score. */
export function ScoreRow({ badges, error, note, ...inputProps }: ScoreRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, weight } = inputProps.criterion;
  const isInline = width >= INLINE_MIN_WIDTH * fontScale;

  return (
    <Column gap={6} style={[styles.row, isInline && styles.compact]} onLayout={onLayout}>
      <View style={isInline ? styles.inline : styles.stacked}>
        <Row fill={isInline}>
          <Touchable
            aria-label={t('evaluations.scoring.describe', { title })}
            style={styles.title}
            onPress={() => setIsSheetOpen(true)}
          >
            <Text variant="cardTitle">{title}</Text>
            <Row gap={4}>
              <Text variant="caption" color={error ? 'error' : 'secondary'}>
                {error ?? t('evaluations.weight', { weight })}
              </Text>
              <Icon name="info" size={14} color="accent" />
            </Row>
          </Touchable>
          <Row gap={6} justify="flex-end" wrap style={styles.badges}>
            {badges}
          </Row>
        </Row>
        <ScorePicker label={title} value={inputProps.value} onChange={inputProps.onChange} />
      </View>
      {note ? (
        <Row align="flex-start" gap={6}>
          <Icon name="message-square" size={14} />
          <Text variant="caption" color="secondary" fill>
            {note}
          </Text>
        </Row>
      ) : null}
      {isSheetOpen && <ScoreLevelSheet {...inputProps} onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  compact: { paddingVertical: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stacked: { gap: 6 },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  badges: { maxWidth: '58%' },
});
