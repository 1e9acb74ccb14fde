import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/IconButton';
import { OfflineMapNotice } from '../../../components/map/MapNotice';
import { selectIsOffline } from '../../../store/connectivity/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';

export function WalkHeader() {
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <IconButton icon="close" label="Close walking mode" onPress={() => navigation.goBack()} />
      {isOffline && <OfflineMapNotice />}
    </>
  );
}
