import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SETTLE_MS = 350;
const RISE = 6;

/** Lets a figure rise into place when it changes, so that the eye finds it. */
export function Settle({
  on,
  children,
}: PropsWithChildren<{ on: string }>): ReactNode {
  const offset = useSharedValue(0);
  const shown = useRef(on);

  useEffect(() => {
    if (shown.current === on) return;
    shown.current = on;
    offset.set(
      withSequence(
        withTiming(RISE, { duration: 0 }),
        withTiming(0, { duration: SETTLE_MS }),
      ),
    );
  }, [on, offset]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
