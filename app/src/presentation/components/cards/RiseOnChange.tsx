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

const RISE_MS = 350;
const RISE_POINTS = 6;

/** Lets a figure rise into place when it changes, so that the eye finds it. */
export function RiseOnChange({
  value,
  children,
}: PropsWithChildren<{ value: string }>): ReactNode {
  const offset = useSharedValue(0);
  const shown = useRef(value);

  useEffect(() => {
    if (shown.current === value) return;
    shown.current = value;
    offset.set(
      withSequence(
        withTiming(RISE_POINTS, { duration: 0 }),
        withTiming(0, { duration: RISE_MS }),
      ),
    );
  }, [value, offset]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
