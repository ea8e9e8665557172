import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { CaptionedText } from './CaptionedText';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  /** Draws a colored left edge. */
  edge?: Tone;
  isSelected?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  edge,
  isSelected,
  onPress,
  accessibilityLabel,
  style,
  children,
}: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const { tones } = useColors();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  const content = (
    <>
      {edge && <View style={[styles.edge, { backgroundColor: tones[edge].edge }]} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} style={cardStyle} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

interface ItemCardProps extends CardProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The usual list entry: an avatar or icon tile, two lines of text and a badge. */
export function ItemCard({
  title,
  description,
  leading,
  trailing,
  children,
  style,
  ...cardProps
}: PropsWithChildren<ItemCardProps>) {
  const styles = useStyles();
  return (
    <Card {...cardProps} style={[styles.item, style]}>
      <Row gap={12}>
        {leading}
        <CaptionedText text={title} caption={description} />
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

interface FigureCardProps {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?(): void;
}

/** One number with its label. Put two or three in a `Row` with `align="stretch"`. */
export function FigureCard({ label, value, tone, onPress }: FigureCardProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.figure}>
      <Text variant="title" color={tone ?? 'primary'}>
        {value}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  item: {
    gap: 8,
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  figure: { flex: 1, gap: 2, padding: 12 },
}));
