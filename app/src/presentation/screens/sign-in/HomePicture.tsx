import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  Battery,
  Building,
  Car,
  Pylon,
} from '../../components/site-picture/drawings';
import { placeParts, SCENE } from '../../components/site-picture/scene';
import { HERO_FLOWS } from '../../constants/theme';

// In the scene's units.
const TALLEST_DRAWING = 94;
const LAWN = 4;
const HEIGHT = TALLEST_DRAWING + LAWN;
const {
  grid,
  building,
  battery = 0,
  car = 0,
} = placeParts({ battery: true, car: true });

/** A home with all that the app looks after, standing on whatever is under it. */
export function HomePicture(): ReactNode {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${SCENE.ground - TALLEST_DRAWING} ${SCENE.width} ${HEIGHT}`}
      >
        <Pylon x={grid} />
        <Battery x={battery} soc={80} />
        <Building x={building} type="home" hasPanels />
        <Car x={car} isThere />
        <Rect
          y={SCENE.ground}
          width={SCENE.width}
          height={2 * LAWN}
          rx={LAWN}
          fill={HERO_FLOWS.battery}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: SCENE.width,
    aspectRatio: SCENE.width / HEIGHT,
  },
});
