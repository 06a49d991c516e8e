// What screens and feature stores share. Each feature's own store is imported by name.
export { api, shareCsv } from './api';
export { confirm } from './confirmation.store';
export { serverNow } from './connection.store';
export { explainFailure } from './explain-failure';
export { liveStore } from './live.store';
export { RemoteStore } from './remote/remote-store';
export { services } from './services';
export { siteStore, updateSite } from './sites.store';
