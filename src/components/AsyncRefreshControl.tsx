import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/theme';

interface AsyncRefreshControlProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => PromiseLike<unknown>;
}

/** Spins until `onRefresh` resolves. Android's ScrollView passes its content in as props. */
export function AsyncRefreshControl({ onRefresh, ...props }: AsyncRefreshControlProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshData = async () => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
