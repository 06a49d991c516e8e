import { MINUTE, SECOND } from '@noonwatt/core/time';
import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../domain';

/** Left alone, the library waits ten minutes and takes a position of any age. */
const LIMITS = { timeout: 20 * SECOND, maximumAge: 5 * MINUTE };

export const locator: Locator = {
  locate: () =>
    new Promise((resolve, reject) => {
      Geolocation.setRNConfiguration({
        skipPermissionRequests: false,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
      });
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude }),
        reject,
        LIMITS,
      );
    }),
};
