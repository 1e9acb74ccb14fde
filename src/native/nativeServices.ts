import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import Config from 'react-native-config';

import { createMapboxBasemap } from '../lib/mapStyle';
import type { Services } from '../services/services';
import { getApiBaseUrl } from './apiBaseUrl';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { links } from './links';
import { createLocationService } from './location';
import { MapView } from './MapView';
import { pushGateway } from './pushGateway';
import { shareText } from './shareText';
import { tokenStorage } from './tokenStorage';

export const nativeServices: Services = {
  apiBaseUrl: getApiBaseUrl(Config.API_URL),
  map: {
    MapView,
    createBasemap: (_palette, colorScheme) =>
      createMapboxBasemap(Config.MAPBOX_ACCESS_TOKEN, colorScheme),
  },
  DateTimePicker,
  location: createLocationService(),
  connectivity: createConnectivity(),
  storage: createAsyncStorage('hallway'),
  tokenStorage,
  links,
  shareText,
  copyText: (text) => Clipboard.setString(text),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
  clock,
  pushGateway,
};
