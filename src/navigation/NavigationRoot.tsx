import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

/** Sheets, dialogs and toasts render inside this root, so none outlives a sign-out or a lock. */
export function NavigationRoot({
  linking,
  children,
}: PropsWithChildren<{ linking?: LinkingOptions<ParamListBase> }>) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.destructive,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <FeedbackProvider>
        <SheetProvider>{children}</SheetProvider>
      </FeedbackProvider>
    </NavigationContainer>
  );
}
