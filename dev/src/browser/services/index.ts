import { version } from '@noonwatt/app/package.json';
import type { Services } from '@noonwatt/app/src/domain';
import { createHttpBackend } from '@noonwatt/app/src/infrastructure/backend.service.ts';
import { LocalPushChannel } from '../../push/local-push-channel.ts';
import { onPhoneEvent } from '../phone-events.ts';
import { PREFERENCES_KEY, SESSION_KEY } from '../storage-keys.ts';
import { filePicker, fileSharing, fileTransfer } from './files.ts';
import { fileCache, storedText } from './storage.ts';
import { Viewfinder } from './Viewfinder.tsx';

const LOCATION_TIMEOUT_MS = 15_000;

const pushChannel = new LocalPushChannel();
onPhoneEvent('push', message => pushChannel.emit(message));

export const browserServices: Services = {
  // The page's own server passes `/v1` on, so the API needs no CORS.
  backend: createHttpBackend(location.origin, fileTransfer),
  tokenVault: storedText(SESSION_KEY),
  preferences: storedText(PREFERENCES_KEY),
  fileCache,
  filePicker,
  fileSharing,
  locator: {
    locate: () =>
      new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lon: coords.longitude }),
          reject,
          { timeout: LOCATION_TIMEOUT_MS },
        ),
      ),
  },
  deviceInfo: {
    appVersion: version,
    model: 'Browser',
    locale: new Intl.NumberFormat().resolvedOptions().locale,
  },
  links: {
    onOpen: listener => onPhoneEvent('link', listener),
    open: async url => void window.open(url),
  },
  codeScanner: { requestPermission: async () => true, Viewfinder },
  pushChannel,
};
