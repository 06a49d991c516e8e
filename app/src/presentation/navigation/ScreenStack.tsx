import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type {
  ComponentType,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';
import { CrashGuard } from '../components/feedback/CrashGuard';

interface Props {
  screens: Record<string, (props: never) => ReactNode>;
  /** The table's first screen, unless named. */
  first?: string;
  /** When this changes, the stack starts afresh. */
  resetKey?: string;
}

const Stack = createNativeStackNavigator();

/** One screen's crash leaves the others, and the tabs, in use. */
function guardScreen({ children }: PropsWithChildren): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}

export function ScreenStack({ screens, first, resetKey }: Props): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={resetKey}
          // Each screen's props are checked where its table is made.
          component={screen as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
