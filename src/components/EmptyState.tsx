import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { RADII } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { PosterFan } from './poster/PosterFan';
import { Text } from './Text';
import { Title } from './Title';

const POSTER_WIDTH = 96;

export interface EmptyStateProps {
  title: string;
  message: string;
  action?: ButtonProps;
  artwork?: ReactNode;
}

export function EmptyState({ title, message, action, artwork }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      {!isCompact && (artwork ?? <PosterFan posterWidth={POSTER_WIDTH} />)}
      <View style={styles.text}>
        <Title variant="section" align="center">
          {title}
        </Title>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
}

export function ErrorState({ title, message, onRetry, isOffline = false }: ErrorStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const palette = {
    background: colors.surface,
    primary: colors.border,
    foreground: colors.background,
    accent: colors.surface,
  };
  const icon = isOffline ? 'cloud-off-outline' : 'alert-circle-outline';
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      artwork={
        <View>
          <PosterFan posterWidth={POSTER_WIDTH} palette={palette} />
          <View style={styles.badge}>
            <Icon name={icon} size={26} color="warning" />
          </View>
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 12,
    paddingVertical: 24,
  },
  text: { maxWidth: 320, gap: 6 },
  action: { minWidth: 160, maxWidth: '100%', paddingHorizontal: 24 },
  badge: {
    position: 'absolute',
    bottom: -6,
    alignSelf: 'center',
    padding: 10,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.warningContainer,
  },
}));
