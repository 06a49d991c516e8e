import type { PlanBlock } from '@noonwatt/core/contract';
import { capitalise } from '@noonwatt/core/format';
import { groups } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { Card, ListRow, Pill, RowGroup, Text } from '../../components';
import { useTheme } from '../../hooks';
import { detailBlock, nameBlock, subjectOf, type Wording } from './block-words';
import { BlockSheet } from './BlockSheet';

interface Props {
  blocks: PlanBlock[];
  wording: Wording;
}

/** By the day on which they start. A tap on one offers to override it. */
export function PlannedBlocks({ blocks, wording }: Props): ReactNode {
  const { flows } = useTheme();
  // The block stays while the sheet slides away.
  const [sheet, setSheet] = useState<{ block: PlanBlock; isOpen: boolean }>();
  const { format, now } = wording;
  const colors = {
    charger: flows.car,
    battery: flows.battery,
    device: undefined,
  };
  const days = groups(blocks, ({ start }) =>
    format.day(Math.max(Date.parse(start), now), now),
  );

  return (
    <>
      {days.length === 0 && (
        <Card>
          <Text tone="muted">
            Nothing is planned for this day. Charging schedules, the battery and
            device rules all show here.
          </Text>
        </Card>
      )}
      {days.map(([day, ofDay]) => (
        <RowGroup key={day} label={capitalise(day)}>
          {ofDay.map(block => (
            <ListRow
              key={block.id}
              icon={subjectOf(block, wording).icon}
              color={colors[block.target]}
              title={nameBlock(block, wording)}
              detail={detailBlock(block, wording)}
              trailing={
                block.overridden && <Pill label="Yours" tone="warning" />
              }
              onPress={() => setSheet({ block, isOpen: true })}
            />
          ))}
        </RowGroup>
      ))}
      {sheet && (
        <BlockSheet
          {...sheet}
          wording={wording}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
