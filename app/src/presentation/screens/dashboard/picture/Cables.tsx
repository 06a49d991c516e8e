import type { ReactNode } from 'react';
import { HERO_FLOWS } from '../../../constants/theme';
import type { LiveFlows } from '../live-flows';
import { Cable } from './Cable';
import { SUN_HEIGHT } from '../../../components/site-picture/drawings';
import { type Places, SCENE } from '../../../components/site-picture/scene';

const above = (height: number): number => SCENE.ground - height;

/** Every path runs towards the building, and ends behind it. */
export function Cables({
  at,
  flows,
}: {
  at: Places;
  flows: LiveFlows;
}): ReactNode {
  const wall = at.building - 46;
  const pylonArm = at.grid + 19;
  return (
    <>
      <Cable
        path={`M${pylonArm} ${above(57)}Q${(pylonArm + wall) / 2} ${above(46)} ${wall} ${above(57)}`}
        color={flows.exportW > 0 ? HERO_FLOWS.export : HERO_FLOWS.import}
        powerW={flows.importW - flows.exportW}
      />
      {flows.solarW > 0 && (
        <Cable
          path={`M${at.sun - 27} ${SUN_HEIGHT}Q${at.building} ${SUN_HEIGHT} ${at.building} ${above(78)}`}
          color={HERO_FLOWS.solar}
          powerW={flows.solarW}
        />
      )}
      {at.battery !== undefined && (
        <Cable
          path={`M${at.battery} ${above(17)}H${at.building}`}
          color={HERO_FLOWS.battery}
          powerW={flows.dischargeW - flows.chargeW}
        />
      )}
      {at.car !== undefined && (
        <Cable
          path={`M${at.car - 30} ${above(17)}H${at.building}`}
          color={HERO_FLOWS.car}
          powerW={-flows.carW}
        />
      )}
    </>
  );
}
