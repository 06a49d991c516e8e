// The app as a debug build loads it under `npm run phone`: the phone's own
// services, and a push channel that needs no vendor.
import { name } from '@noonwatt/app/app.json';
import { App } from '@noonwatt/app/src/App.tsx';
import { nativeServices } from '@noonwatt/app/src/infrastructure';
import type { ReactElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { TEST_PUSH } from '../push/local-push-channel.ts';
import { NotifeePushChannel } from './notifee-push-channel.ts';

const pushChannel = new NotifeePushChannel();
const services = { ...nativeServices, pushChannel };

DevSettings.addMenuItem('Send a test push message', () =>
  pushChannel.emit(TEST_PUSH),
);

function DevelopmentApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => DevelopmentApp);
