import { useIsFocused } from '@react-navigation/native';
import { useConnection } from '../store/connection.store';

/** Whether this screen is the one on top, with the app in front. */
export function useIsVisible(): boolean {
  const isAppInFront = useConnection(state => state.isAppInFront);
  return useIsFocused() && isAppInFront;
}
