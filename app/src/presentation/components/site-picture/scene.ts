/** The picture's own units. Every part is drawn standing on the ground line. */
export const SCENE = { width: 340, height: 142, ground: 138 };

const WIDTHS = { grid: 56, battery: 56, building: 124, car: 100 };
type Part = keyof typeof WIDTHS;

/** Where the middle of each part is. A part that the site lacks has no place. */
export interface Places {
  grid: number;
  building: number;
  sun: number;
  battery?: number;
  car?: number;
}

const SUN_FROM_BUILDING = 78;
const SUN_FROM_EDGE = 48;

/** Spreads the site's parts evenly, with the building between the others. */
export function placeParts(has: { battery: boolean; car: boolean }): Places {
  const order: Part[] = has.car
    ? ['grid', 'battery', 'building', 'car']
    : ['grid', 'building', 'battery'];
  const parts = order.filter(part => part !== 'battery' || has.battery);
  const widthOf = (some: Part[]): number =>
    some.reduce((sum, part) => sum + WIDTHS[part], 0);
  const gap = (SCENE.width - widthOf(parts)) / (parts.length + 1);
  const middleOf = (part: Part): number => {
    const before = parts.slice(0, parts.indexOf(part));
    return widthOf(before) + gap * (before.length + 1) + WIDTHS[part] / 2;
  };

  const building = middleOf('building');
  return {
    grid: middleOf('grid'),
    building,
    sun: Math.min(building + SUN_FROM_BUILDING, SCENE.width - SUN_FROM_EDGE),
    battery: has.battery ? middleOf('battery') : undefined,
    car: has.car ? middleOf('car') : undefined,
  };
}
