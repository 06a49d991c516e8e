import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showBanner } from '../components/feedback/ResultBanner';
import { useConnection } from '../store/connection.store';
import { explainFailure } from '../store/explain-failure';
import { notificationsStore } from '../store/notifications.store';
import { reportError, services } from '../store/services';
import { useSession } from '../store/session.store';
import { signInByLink } from '../store/sign-in.store';

function followAppState(): () => void {
  const subscription = AppState.addEventListener('change', state =>
    useConnection.setState({ isAppInFront: state !== 'background' }),
  );
  return () => subscription.remove();
}

function followLinks(): () => void {
  return services().links.onOpen(link => {
    signInByLink(link).catch((error: unknown) =>
      showBanner({ tone: 'bad', title: explainFailure(error) }),
    );
  });
}

function followPushes(userId: string): (() => void) | undefined {
  const { pushChannel } = services();
  if (!pushChannel) return undefined;
  pushChannel.register(userId).catch(reportError);
  const stopListening = pushChannel.onMessage(({ title, body }) => {
    showBanner({ icon: 'bell-outline', title, message: body });
    void notificationsStore.refresh();
  });
  return () => {
    stopListening();
    pushChannel.unregister().catch(reportError);
  };
}

/** Follows what comes from outside: the app's state, opened links and pushes. */
export function usePhoneEvents(): void {
  const userId = useSession(state => state.session?.user.id);
  useEffect(followAppState, []);
  useEffect(followLinks, []);
  useEffect(() => (userId ? followPushes(userId) : undefined), [userId]);
}
