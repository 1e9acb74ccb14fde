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

/** Screens that need an account exist only while it is signed in, so signing out closes them. */
export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isEditor = useAppSelector(selectIsEditor);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Exhibition" component={ExhibitionScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="Hall" component={HallScreen} />
      {isSignedIn ? (
        <>
          <Stack.Screen name="RouteBuilder" component={RouteBuilderScreen} />
          <Stack.Screen name="Route" component={RouteScreen} />
          <Stack.Screen name="Walk" component={WalkScreen} />
        </>
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
      )}
      {isEditor && (
        <>
          <Stack.Screen name="EditorConsole" component={EditorConsoleScreen} />
          <Stack.Screen name="ExhibitionForm" component={ExhibitionFormScreen} />
          <Stack.Screen name="HallForm" component={HallFormScreen} />
          <Stack.Screen name="ArtistForm" component={ArtistFormScreen} />
          <Stack.Screen name="DistrictForm" component={DistrictFormScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
