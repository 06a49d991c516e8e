import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from '../navigation/params';

type AppNavigation = NativeStackNavigationProp<ScreenParams>;

/** Every tab's stack holds every screen, so `navigate` stays within the tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
