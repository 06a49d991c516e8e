import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** One piece of text that outlives the app's process. */
export interface StoredText {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

/** Holds the session, encrypted by the system. */
export interface TokenVault extends StoredText {
  clear(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Locator {
  /** Asks for permission first. Rejects when it is refused or there is no fix. */
  locate(): Promise<Coordinates>;
}

export interface CodeScanner {
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and may report the same code many times. */
  Viewfinder: ComponentType<{ onCode: (code: string) => void }>;
}

export interface DeviceInfo {
  appVersion: string;
  model: string;
  /** Such as `nl-BE`. */
  locale: string;
}

export interface Links {
  /** Tells of each link that opens the app, the one that launched it included. */
  onOpen(listener: (url: string) => void): Unsubscribe;
  /** Hands a `tel:`, `sms:` or `mailto:` address to the app that takes it. */
  open(url: string): Promise<void>;
}

export interface CrashReporter {
  setUserId(id: string | null): void;
  report(error: Error): void;
}
