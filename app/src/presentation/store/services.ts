import type { Services } from '../../domain';

let provided: Services | undefined;

export function provideServices(given: Services): void {
  provided = given;
}

/** What the entry point handed to `<App>`. */
export function services(): Services {
  if (!provided) throw new Error('A store was used before <App> mounted.');
  return provided;
}

/** For a failure that users need not hear of, because the app carries on. */
export function reportError(error: unknown): void {
  services().crashReporter?.report(
    error instanceof Error ? error : new Error(String(error)),
  );
}
