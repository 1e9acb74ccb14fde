import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';
import { SkeletonHeading, SkeletonRows } from './Skeleton';
import { UserDataGate } from './UserDataGate';

/** The loading, error or empty state of a screen that has no saved exhibitions to list. */
export function NothingSavedState() {
  const navigation = useNavigation();
  return (
    <UserDataGate
      skeleton={
        <>
          <SkeletonHeading />
          <SkeletonRows />
        </>
      }
    >
      <EmptyState
        title="Nothing saved yet"
        message="Add the exhibitions you want to see, and Hallway turns them into a walk."
        action={{
          label: 'Open Nearby map',
          icon: 'compass-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }, { pop: true }),
        }}
      />
    </UserDataGate>
  );
}
