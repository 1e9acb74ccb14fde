import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';
import { useExternalNavigation } from './useExternalNavigation';

export function AppNavigation() {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(isReady ? navigationRef : null);

  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
      }}
    >
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </NavigationContainer>
  );
}
