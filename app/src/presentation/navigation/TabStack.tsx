import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ALL_SCREENS } from './all-screens';
import { guardScreen, STACK_OPTIONS } from './stack-options';
import type { ScreenName } from './params';

const Stack = createNativeStackNavigator();

// Each screen's own props are checked where the table is made.
const SCREENS = Object.entries(ALL_SCREENS) as [ScreenName, ComponentType][];

/** Holds every screen, so that any opens any other with a way back. */
export function TabStack({ first }: { first: ScreenName }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={STACK_OPTIONS}
      screenLayout={guardScreen}
    >
      {SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
