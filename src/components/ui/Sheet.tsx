import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { GUTTER, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_WIDTH = 560;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** The main actions, laid out in a row after the content. */
  footer?: ReactNode;
  onClose(): void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. Its content renders in a portal above
 * the navigator, so it gets the app's contexts but not the screen's. Bind its inputs with `control`, not with
 * state held outside the content, which would reach them a render late.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useAndroidBack(onClose);
  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 24}
      bottomInset={keyboardHeight}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // Unmounting also dismisses the sheet, after an animation. By then `onClose` may belong to the next sheet.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap={16}
          style={[
            styles.content,
            { paddingBottom: GUTTER + (keyboardHeight > 0 ? 0 : insets.bottom) },
          ]}
        >
          <Row>
            <Column gap={2} fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </Column>
            <IconButton icon="x" variant="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
          {footer ? <Row gap={12}>{footer}</Row> : null}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.tones.neutral.edge,
  },
  content: { paddingHorizontal: GUTTER },
}));
