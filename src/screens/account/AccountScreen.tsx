import { version } from '../../../package.json';
import { Card, CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { GuestPrompt } from '../../components/GuestPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncStatus } from '../../components/SyncStatus';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import type { TabScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { CreditsRow } from './CreditsRow';
import { DeleteDataRow, ExportRow, SignOutRow } from './DataRows';
import { NotificationRow } from './NotificationRow';
import { MapAppRow, ThemeRow } from './PreferenceRows';
import { ProfileCard } from './ProfileCard';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const user = useAppSelector(selectUser);
  return (
    <Screen>
      <ScreenHeader title="Account" subtitle={user ? 'signed in' : 'browsing as a guest'} />
      <SyncStatus />
      <ScreenScrollView key={user?.id} paddingBottom={useTabBarPadding()}>
        {user ? (
          <ProfileCard user={user} />
        ) : (
          <Card>
            <GuestPrompt
              title="Make it yours"
              message="Save shows, follow artists and keep your routes on every phone."
            />
          </Card>
        )}

        {user?.isEditor && (
          <>
            <SectionHeader title="Catalog" />
            <Card>
              <DetailRow
                icon="pencil-ruler-outline"
                label="Editor console"
                onPress={() => {
                  navigation.navigate('EditorConsole');
                }}
              />
            </Card>
          </>
        )}

        <SectionHeader title="Preferences" />
        <CardList>
          {user && <NotificationRow />}
          <ThemeRow />
          <MapAppRow />
        </CardList>

        {user && (
          <>
            <SectionHeader title="Your data" />
            <CardList>
              <ExportRow />
              <SignOutRow />
              <DeleteDataRow />
            </CardList>
          </>
        )}

        <SectionHeader title="About" />
        <CardList>
          <DetailRow icon="information-outline" label="Version" value={version} />
          <CreditsRow />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
