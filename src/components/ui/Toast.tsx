import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radius } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** The height of a screen's standard header, whose title and actions stay visible. */
const TOP_OFFSET = 74;

const icons = { success: 'check-circle', warning: 'clock', danger: 'alert-circle' } as const;

export interface ToastMessage {
  text: string;
  tone: keyof typeof icons;
}

/** Sits below the header, clear of the keyboard and of the buttons at the bottom, and lets touches through. */
export function Toast({ message, onHide }: { message: ToastMessage; onHide(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fill, edge } = useColors().tones[message.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(onHide, message.tone === 'success' ? 2500 : 5000);
    return () => clearTimeout(timeout);
  }, [message, onHide]);

  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <Row
        role="alert"
        gap={10}
        style={[styles.toast, { backgroundColor: fill, borderColor: edge }]}
      >
        <Icon name={icons[message.tone]} color={message.tone} />
        <Text variant="label" color={message.tone}>
          {message.text}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: `0 8px 24px -12px ${colors.scrim}`,
  },
}));
