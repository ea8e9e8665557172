import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useDeviceSettings } from '@/services/deviceSettings';
import { ColorSchemeContext } from '@/theme/useColors';
import { usePlatform } from './PlatformContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { setAppearance } = usePlatform();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useDeviceSettings((settings) => settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
