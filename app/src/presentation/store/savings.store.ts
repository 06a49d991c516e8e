import { RemoteStore } from './remote/remote-store';

export const savingsStore = new RemoteStore('getSavings');
