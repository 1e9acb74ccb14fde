import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

export function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

/** A card with a divider between its children. A long list uses `CardListItem` instead. */
export function CardList({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `CardList`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.large, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  divider: { height: 1, backgroundColor: colors.border },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADII.large, borderTopRightRadius: RADII.large },
  lastItem: { borderBottomLeftRadius: RADII.large, borderBottomRightRadius: RADII.large },
}));
