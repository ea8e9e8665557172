import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { use, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext } from '@/contexts/SessionContext';
import { ColorSchemeContext, useColors } from '@/theme/useColors';
import { screens, tabs } from './routes';

/** A tab's path is the first segment of its screen's path, under `tabs/`. */
const tabPaths = Object.fromEntries(
  tabs.map(({ name, path }) => [name, `tabs/${path.split('/')[0]}`]),
);
const screenPaths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));

function createLinking(): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/')],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...screenPaths } },
  } as LinkingOptions<ParamListBase>;
}

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === 'dark';
  const isSignedIn = use(SessionContext) !== undefined;
  const linking = useMemo(() => (isSignedIn ? createLinking() : undefined), [isSignedIn]);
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
      {children}
    </NavigationContainer>
  );
}
