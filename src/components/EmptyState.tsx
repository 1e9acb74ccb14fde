import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { PosterFan } from './poster/PosterFan';
import { Text } from './Text';
import { Title } from './Title';

export interface EmptyStateProps {
  title: string;
  message: string;
  action?: ButtonProps;
  artwork?: ReactNode;
}

export function EmptyState({ title, message, action, artwork }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {artwork ?? <PosterFan posterWidth={96} />}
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
  const icon = isOffline ? 'cloud-off-outline' : 'alert-circle-outline';
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      artwork={
        <View style={styles.badge}>
          <Icon name={icon} size={32} color="warning" />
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
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  text: { maxWidth: 320, gap: 6 },
  action: { maxWidth: '100%', paddingHorizontal: 24 },
  badge: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.warningContainer },
}));
