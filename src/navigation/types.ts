import type { DayOptions } from '@hallway/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Nearby: { districtId: string } | undefined;
  Saved: undefined;
  Collection: { segment: 'routes' | 'artists' | 'halls' } | undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Exhibition: { exhibitionId: string; date?: string };
  Artist: { artistId: string };
  Hall: { hallId: string };
  SignIn: undefined;
  RouteBuilder: { date?: string; sourceRouteId?: string; shouldPreselect?: boolean } | undefined;
  Route: { routeId: string } | { options: DayOptions; exhibitionIds: string[] };
  Walk: undefined;
  EditorConsole: undefined;
  ExhibitionForm:
    { exhibitionId?: string; sourceExhibitionId?: string; createdHallId?: string } | undefined;
  HallForm: { hallId?: string; isForExhibition?: boolean } | undefined;
  ArtistForm: { artistId: string } | undefined;
  DistrictForm: { districtId: string } | undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
