import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ArtistScreen } from '../screens/artist/ArtistScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ArtistFormScreen } from '../screens/editor/ArtistFormScreen';
import { DistrictFormScreen } from '../screens/editor/DistrictFormScreen';
import { EditorConsoleScreen } from '../screens/editor/EditorConsoleScreen';
import { ExhibitionFormScreen } from '../screens/editor/ExhibitionFormScreen';
import { HallFormScreen } from '../screens/editor/HallFormScreen';
import { ExhibitionScreen } from '../screens/exhibition/ExhibitionScreen';
import { HallScreen } from '../screens/hall/HallScreen';
import { RouteBuilderScreen } from '../screens/route/builder/RouteBuilderScreen';
import { RouteScreen } from '../screens/route/itinerary/RouteScreen';
import { WalkScreen } from '../screens/route/walk/WalkScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsEditor, selectIsSignedIn } from '../store/session/sessionSlice';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Screens that need an account exist only while it is signed in, so signing out closes them.
 * Metro inlines each import at its use, so `getComponent` defers a screen's modules until it opens.
 */
export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isEditor = useAppSelector(selectIsEditor);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Exhibition" getComponent={() => ExhibitionScreen} />
      <Stack.Screen name="Artist" getComponent={() => ArtistScreen} />
      <Stack.Screen name="Hall" getComponent={() => HallScreen} />
      {isSignedIn ? (
        <>
          <Stack.Screen name="RouteBuilder" getComponent={() => RouteBuilderScreen} />
          <Stack.Screen name="Route" getComponent={() => RouteScreen} />
          <Stack.Screen name="Walk" getComponent={() => WalkScreen} />
        </>
      ) : (
        <Stack.Screen
          name="SignIn"
          getComponent={() => SignInScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
      )}
      {isEditor && (
        <>
          <Stack.Screen name="EditorConsole" getComponent={() => EditorConsoleScreen} />
          <Stack.Screen name="ExhibitionForm" getComponent={() => ExhibitionFormScreen} />
          <Stack.Screen name="HallForm" getComponent={() => HallFormScreen} />
          <Stack.Screen name="ArtistForm" getComponent={() => ArtistFormScreen} />
          <Stack.Screen name="DistrictForm" getComponent={() => DistrictFormScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
