import { App } from '@noonwatt/app/src/App.tsx';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import './browser-app.css';
import { onPhoneEvent } from './phone-events.ts';
import { browserServices } from './services/index.ts';

enableScreens(true);
onPhoneEvent('relaunch', () => window.location.reload());

export function BrowserApp(): ReactElement {
  return <App services={browserServices} />;
}
