import { settings } from '../data/settings';
import type { Services } from '../domain';
import { createHttpBackend } from './backend.service';
import { codeScanner } from './code-scanner.service';
import { startCrashReports } from './crash-reports.service';
import { deviceInfo, links } from './device.service';
import {
  fileCache,
  filePicker,
  fileSharing,
  fileTransfer,
} from './files.service';
import { locator } from './location.service';
import { preferences, tokenVault } from './storage.service';

/** What a phone offers. A release has no push vendor, so no `pushChannel`. */
export const nativeServices: Services = {
  crashReporter: settings.reportsCrashes ? startCrashReports() : undefined,
  backend: createHttpBackend(settings.apiUrl, fileTransfer),
  tokenVault,
  preferences,
  fileCache,
  filePicker,
  fileSharing,
  locator,
  codeScanner,
  deviceInfo,
  links,
};
