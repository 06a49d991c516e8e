import type { Services } from '../../domain';
import { useConnection } from './connection.store';
import { restorePreferences } from './preferences.store';
import { dropEntries } from './remote/replies';
import { openSavedReplies } from './remote/saved-replies';
import { provideServices } from './services';
import { restoreSession } from './session.store';

/** Starts the stores from what the phone has kept. Needs no network. */
export async function launch(services: Services): Promise<void> {
  provideServices(services);
  useConnection.setState(useConnection.getInitialState());
  dropEntries(() => true);
  await Promise.all([
    openSavedReplies(),
    restorePreferences().then(restoreSession),
  ]);
}
