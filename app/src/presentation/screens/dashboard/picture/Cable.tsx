import { type ReactNode, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { HERO_FLOWS } from '../../../constants/theme';
import { useIsVisible } from '../../../hooks';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DOT_SPACING = 11;
/** Dots surge and come to rest: endless motion would drain the phone. */
const SURGE = { duration: 4000, easing: Easing.out(Easing.quad) };
/** How many places a dot moves on in one surge, by the least power. */
const STRIDES = [
  { fromW: 5000, places: 9 },
  { fromW: 1000, places: 6 },
];
const SHORTEST_STRIDE = 3;

interface Props {
  path: string;
  color: string;
  /** Above zero flows along the path, below zero against it. */
  powerW: number;
}

function MovingDots({ path, color, powerW }: Props): ReactNode {
  const travelled = useSharedValue(0);
  const isVisible = useIsVisible();
  const places =
    STRIDES.find(({ fromW }) => Math.abs(powerW) >= fromW)?.places ??
    SHORTEST_STRIDE;
  const distance = Math.sign(powerW) * places * DOT_SPACING;

  useEffect(() => {
    if (!isVisible) return undefined;
    travelled.set(0);
    travelled.set(withTiming(distance, SURGE));
    return () => cancelAnimation(travelled);
  }, [travelled, isVisible, distance]);

  const motion = useAnimatedProps(() => ({
    strokeDashoffset: -travelled.get(),
  }));
  return (
    <AnimatedPath
      d={path}
      stroke={color}
      strokeWidth={5}
      strokeDasharray={[1, DOT_SPACING - 1]}
      animatedProps={motion}
    />
  );
}

/** A line along which dots travel, the faster the more power flows. */
export function Cable(props: Props): ReactNode {
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d={props.path}
        stroke={HERO_FLOWS.consumption}
        strokeOpacity={0.25}
        strokeWidth={1.5}
      />
      {props.powerW !== 0 && <MovingDots {...props} />}
    </G>
  );
}
