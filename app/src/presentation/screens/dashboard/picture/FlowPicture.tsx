import type { Live } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components';
import { HERO_FLOWS, SPACE, TYPE } from '../../../constants/theme';
import { useSite } from '../../../hooks';
import { liveFlowsOf } from '../live-flows';
import { Cables } from './Cables';
import {
  Battery,
  Building,
  Car,
  Pylon,
  Sun,
} from '../../../components/site-picture/drawings';
import { placeParts, SCENE } from '../../../components/site-picture/scene';

const CAPTION_WIDTH = 96;

function Caption({ x, text }: { x?: number; text: string }): ReactNode {
  if (x === undefined) return null;
  return (
    <Text
      variant="caption"
      tone="inverseMuted"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={[styles.caption, { left: `${(100 * x) / SCENE.width}%` }]}
    >
      {text}
    </Text>
  );
}

/** The site, with its power on the move. The words round it say the same. */
export function FlowPicture({
  live,
  isStale,
}: {
  live: Live;
  isStale: boolean;
}): ReactNode {
  const { site } = useSite();
  const flows = liveFlowsOf(live);
  const hasSolar = site.hasSolar || flows.solarW > 0;
  const at = placeParts({
    battery: live.batteryW !== null,
    car: live.charger !== null,
  });
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.scene, isStale && styles.faded]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
        >
          {/* The key makes each reading set the dots moving again. */}
          {!isStale && <Cables key={live.ts} at={at} flows={flows} />}
          {hasSolar && (
            <Sun x={at.sun} isShining={flows.solarW > 0 && !isStale} />
          )}
          <Pylon x={at.grid} />
          <Building x={at.building} type={site.type} hasPanels={hasSolar} />
          {at.battery !== undefined && (
            <Battery x={at.battery} soc={live.soc ?? 0} />
          )}
          {at.car !== undefined && (
            <Car x={at.car} isThere={live.charger?.state !== 'idle'} />
          )}
          <Rect
            y={SCENE.ground}
            width={SCENE.width}
            height={2}
            rx={1}
            fill={HERO_FLOWS.consumption}
            opacity={0.25}
          />
        </Svg>
      </View>
      <View style={styles.captions}>
        <Caption x={at.grid} text="Grid" />
        <Caption x={at.battery} text="Battery" />
        <Caption
          x={at.building}
          text={site.type === 'home' ? 'House' : 'Building'}
        />
        <Caption x={at.car} text="Car" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { marginHorizontal: -SPACE.xs, marginVertical: -SPACE.sm },
  scene: { aspectRatio: SCENE.width / SCENE.height },
  faded: { opacity: 0.5 },
  captions: { height: TYPE.caption.lineHeight + SPACE.xs },
  caption: {
    position: 'absolute',
    width: CAPTION_WIDTH,
    marginLeft: -CAPTION_WIDTH / 2,
  },
});
