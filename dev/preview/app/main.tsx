import './app.css';

import type { Session } from '../../../src/api/types';
import { App } from '../../../src/App';
import type { Services } from '../../../src/services/services';
import { createSessionStorage } from '../../../src/store/persistence/sessionStorage';
import { DEVICE_READY_MESSAGE, INITIAL_SESSION_STORAGE_KEY } from '../appPage';
import { previewMapService } from '../map/previewMapService';
import { PreviewDateTimePicker } from '../picker/PreviewDateTimePicker';
import { API_PATH } from '../proxyPaths.mts';
import { renderPage } from '../renderPage';
import { startFontScaling } from './fontScaling';
import { LocationPrompt } from './LocationPrompt';
import { createPreviewDevice } from './previewDevice';
import { startPushDelivery } from './pushDelivery';
import { SystemBars } from './SystemBars';

const device = createPreviewDevice();
window.fakeDevice = device;
window.parent.postMessage(DEVICE_READY_MESSAGE);
startPushDelivery(device);
startFontScaling(device);

const previewServices: Services = {
  ...device.services,
  apiBaseUrl: `${location.origin}${API_PATH}`,
  map: previewMapService,
  DateTimePicker: PreviewDateTimePicker,
};

const sessionJson = localStorage.getItem(INITIAL_SESSION_STORAGE_KEY);
if (sessionJson) {
  localStorage.removeItem(INITIAL_SESSION_STORAGE_KEY);
  const { token, user } = JSON.parse(sessionJson) as Session;
  const { storage, tokenStorage } = device.services;
  await createSessionStorage(storage, tokenStorage).save(token, user);
}

renderPage(
  <>
    <App services={previewServices} />
    <LocationPrompt device={device} />
    <SystemBars device={device} />
  </>,
);
