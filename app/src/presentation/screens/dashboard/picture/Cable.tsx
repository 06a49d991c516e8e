import { type ReactNode, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { HERO_FLOWS } from '../../../constants/theme';
import { useIsVisible } from '../../../hooks/useIsVisible';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DOT_SPACING = 11;
/** The time a dot takes to reach the next one's place, by the least power. */
const PACES = [
  { fromW: 5000, ms: 350 },
  { fromW: 1000, ms: 550 },
];
const SLOWEST_PACE_MS = 900;

interface Props {
  path: string;
  color: string;
  /** Above zero flows along the path, below zero against it. */
  powerW: number;
}

function MovingDots({ path, color, powerW }: Props): ReactNode {
  const travelled = useSharedValue(0);
  const isVisible = useIsVisible();
  const distance = Math.sign(powerW) * DOT_SPACING;
  const duration =
    PACES.find(({ fromW }) => Math.abs(powerW) >= fromW)?.ms ?? SLOWEST_PACE_MS;

  useEffect(() => {
    if (!isVisible) return undefined;
    travelled.set(0);
    travelled.set(
      withRepeat(withTiming(distance, { duration, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(travelled);
  }, [travelled, isVisible, distance, duration]);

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
