import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePhoneEvents } from '../hooks/usePhoneEvents';
import { useTheme } from '../hooks/useTheme';
import { NewPasswordScreen } from '../screens/sign-in/NewPasswordScreen';
import { signInScreens } from '../screens/sign-in/screens';
import { useSession } from '../store/session.store';
import { SITELESS_SCREENS } from './all-screens';
import { ScreenStack } from './ScreenStack';
import { SiteTabs } from './SiteTabs';

function useNavigationTheme(): Theme {
  const { isDark, colors, tones } = useTheme();
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: tones.primary.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** The session decides which screens exist, so none outlives it. */
function CurrentStack(): ReactNode {
  const { session, siteId, wantsNewPassword } = useSession();
  if (!session) return <ScreenStack screens={signInScreens} />;
  if (wantsNewPassword)
    return <ScreenStack screens={{ NewPassword: NewPasswordScreen }} />;
  if (!siteId) return <ScreenStack screens={SITELESS_SCREENS} />;
  return <ScreenStack screens={{ Site: SiteTabs }} resetKey={siteId} />;
}

export function RootStack(): ReactNode {
  usePhoneEvents();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <CurrentStack />
    </NavigationContainer>
  );
}
