// What a feature's store is built from.
export { api, shareCsv, uploadCsv } from './api';
export { confirm } from './confirmation.store';
export { serverNow } from './connection.store';
export { explainFailure } from './explain-failure';
export { LIVE_POLL_MS, liveStore } from './live.store';
export { RemoteStore } from './remote/remote-store';
export { services } from './services';
export { siteStore, updateSite } from './sites.store';
