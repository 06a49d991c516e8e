import type { Backend } from './backend';
import type {
  CodeScanner,
  CrashReporter,
  DeviceInfo,
  Links,
  Locator,
  StoredText,
  TokenVault,
} from './device';
import type { FileCache, FilePicker, FileSharing } from './files';
import type { PushChannel } from './push-channel';

/** All that the app needs from outside. Its entry point hands these in. */
export interface Services {
  backend: Backend;
  tokenVault: TokenVault;
  preferences: StoredText;
  fileCache: FileCache;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  locator: Locator;
  deviceInfo: DeviceInfo;
  links: Links;
  /** Absent where there is no camera. */
  codeScanner?: CodeScanner;
  /** Absent when the build has no Bugsnag key. */
  crashReporter?: CrashReporter;
  /** Absent until the operator brings a push vendor. */
  pushChannel?: PushChannel;
}
