import type { OverrideDraft, PlanBlock } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '../../components';
import { useAction, useIsReachable, useSite } from '../../hooks';
import { overrideBlock, undoOverride } from '../../store/plan.store';
import {
  BLOCK_ACTIONS,
  overridesFor,
  subjectOf,
  timeBlock,
  type Wording,
} from './block-words';

interface Props {
  block: PlanBlock;
  wording: Wording;
  isOpen: boolean;
  onClose: () => void;
}

/** Overrides a block, or hands an overridden one back to the plan. */
export function BlockSheet({
  block,
  wording,
  isOpen,
  onClose,
}: Props): ReactNode {
  const { siteId } = useSite();
  const isReachable = useIsReachable();
  const override = useAction(
    (draft: OverrideDraft) => overrideBlock(siteId, draft).finally(onClose),
    {
      success: 'Override saved',
    },
  );
  const undo = useAction(
    () => undoOverride(siteId, block.id).finally(onClose),
    { success: 'Back to the plan' },
  );
  const drafts = overridesFor(block, wording.devices).filter(
    ({ action }) => !block.overridden || action !== block.action,
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`${subjectOf(block, wording).name}: ${timeBlock(block, wording)}`}
    >
      <Text tone="muted">
        Choose what happens in this time, whatever the sun and the price do. The
        rest is planned round it.
      </Text>
      {!isReachable && (
        <Text tone="warning">No connection: the plan cannot be changed.</Text>
      )}
      {drafts.map(draft => (
        <Button
          key={draft.action}
          variant="secondary"
          icon={BLOCK_ACTIONS[draft.action].icon}
          label={BLOCK_ACTIONS[draft.action].order}
          disabled={!isReachable || override.isPending || undo.isPending}
          onPress={() => override.run(draft)}
        />
      ))}
      {block.overridden && (
        <Button
          icon="undo"
          label="Undo override"
          disabled={!isReachable}
          isPending={undo.isPending}
          onPress={undo.run}
        />
      )}
    </Sheet>
  );
}
