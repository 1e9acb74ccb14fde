import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components/ToastHost';
import { NowProvider } from './hooks/useNow';
import { AppNavigation } from './navigation/AppNavigation';
import { type Services, ServicesContext, useServices } from './services/services';
import { useAppSelector } from './store/hooks';
import { selectThemePreference } from './store/preferences/preferencesSlice';
import { selectIsHydrated } from './store/session/sessionSlice';
import { startStore } from './store/startStore';
import { createAppStore } from './store/store';
import { ThemeContext, THEMES } from './theme/theme';

interface AppProps {
  services: Services;
  initialSafeAreaMetrics?: Metrics | null;
}

export function App({ services, initialSafeAreaMetrics = initialWindowMetrics }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => startStore(store), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialSafeAreaMetrics}>
          <NowProvider>
            <ThemedApp />
          </NowProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const isHydrated = useAppSelector(selectIsHydrated);
  const themePreference = useAppSelector(selectThemePreference);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themePreference === 'system' ? systemColorScheme : themePreference];

  const { setColorScheme } = useServices();
  useEffect(() => {
    setColorScheme(themePreference === 'system' ? null : themePreference);
  }, [setColorScheme, themePreference]);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        {isHydrated && <AppNavigation />}
        <ToastHost />
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
