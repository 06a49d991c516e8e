import type { PlanBlock } from '../contract/index.ts';
import { type Interval, toIso } from '../time/index.ts';

const ID_TAIL_DIGITS = 12;
/** The charger and the battery both go by their site's id. */
const TARGET_DIGITS = { charger: 'c', battery: 'b', device: 'd' };

/** A block as its planner knows it. */
export interface BlockDraft
  extends
    Interval,
    Pick<PlanBlock, 'action' | 'reason' | 'energyWh'>,
    Partial<Pick<PlanBlock, 'ruleId' | 'endSoc'>> {
  overrideId?: string;
}

type Owner = Pick<PlanBlock, 'siteId' | 'target' | 'targetId'>;

/** Made of the target's id and the start, so that it outlives replanning. */
function blockId({ target, targetId }: Owner, { start }: Interval): string {
  const tail = start
    .toString(16)
    .padStart(ID_TAIL_DIGITS, TARGET_DIGITS[target]);
  return targetId.slice(0, -ID_TAIL_DIGITS) + tail;
}

export function toBlocks(drafts: BlockDraft[], owner: Owner): PlanBlock[] {
  return drafts.map(draft => ({
    id: draft.overrideId ?? blockId(owner, draft),
    ...owner,
    start: toIso(draft.start),
    end: toIso(draft.end),
    action: draft.action,
    energyWh: draft.energyWh,
    overridden: draft.overrideId !== undefined,
    reason: draft.reason,
    ruleId: draft.ruleId ?? null,
    endSoc: draft.endSoc ?? null,
  }));
}
