import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/IconButton';
import { MapNotice } from '../../../components/map/MapNotice';
import { selectIsOffline } from '../../../store/connectivity/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';

export function WalkHeader() {
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <IconButton icon="close" label="Close walking mode" onPress={() => navigation.goBack()} />
      {isOffline && <MapNotice icon="cloud-off-outline" text="Offline" />}
    </>
  );
}
