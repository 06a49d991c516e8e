import { Linking } from 'react-native';
import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo, Links } from '../domain';

export const deviceInfo: DeviceInfo = {
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  model: `${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
  locale: new Intl.NumberFormat().resolvedOptions().locale,
};

export const links: Links = {
  onOpen(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  open: url => Linking.openURL(url),
};
