import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  label?: string;
  color?: ColorName;
}

export function Spinner({ label = 'Loading', color = 'primary' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
