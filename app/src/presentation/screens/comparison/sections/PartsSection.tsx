import { isNoticeable, shownParts } from '@noonwatt/core/comparison';
import type { Comparison, SetAsideLoad } from '@noonwatt/core/contract';
import { sum } from 'd3-array';
import { type ReactNode, useState } from 'react';
import { ListRow, Pill, RowGroup, Section } from '../../../components';
import { useSite } from '../../../hooks';
import { describeShift } from '../change-words';
import { ChangeRow, SumRow } from './ChangeRow';
import { foldRows } from './fold-rows';

const REASONS: Record<SetAsideLoad['reason'], string> = {
  new: 'New',
  removed: 'Removed',
  partly_metered: 'Partly metered',
};

interface Props {
  comparison: Comparison;
  onOverlay: (key: string) => void;
}

function SetAsideRows({ comparison, onOverlay }: Props): ReactNode {
  const [isUnfolded, setUnfolded] = useState(false);
  const { listed, folded } = foldRows(comparison.setAside, isUnfolded);
  return (
    <RowGroup
      label="Inside everything else"
      footnote="A meter that missed over a tenth of either period is never named as a cause."
    >
      {listed.map(load => (
        <ListRow
          key={load.key}
          title={load.name}
          trailing={<Pill label={REASONS[load.reason]} />}
          onPress={() => onOverlay(load.key)}
        />
      ))}
      {folded.length > 0 && (
        <ListRow
          title={`${folded.length} more`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </RowGroup>
  );
}

/** The change in consumption by load, largest first, adding up to the whole. */
export function PartsSection({ comparison, onOverlay }: Props): ReactNode {
  const { format } = useSite();
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = shownParts(comparison);
  const parts = shown.parts.filter(part => part.wh !== 0 || isNoticeable(part));
  const { setAside } = comparison;
  if (parts.length + setAside.length <= 1) return null;

  const { listed, folded } = foldRows(parts, isUnfolded);
  const foldedWh = sum(folded, part => part.wh);
  const range = [...listed.map(part => part.wh), foldedWh];
  return (
    <Section title="Where it went">
      <RowGroup footnote="Everything else is what unmetered devices used.">
        {listed.map(part => (
          <ChangeRow
            key={part.key}
            title={part.name}
            detail={describeShift(part, format.energy)}
            change={format.signed(part.wh, format.energy)}
            span={{ from: 0, to: part.wh, range }}
            onPress={() => onOverlay(part.key)}
          />
        ))}
        {folded.length > 0 && (
          <ChangeRow
            title={`${folded.length} smaller changes`}
            detail="Tap to list them"
            change={format.signed(foldedWh, format.energy)}
            span={{ from: 0, to: foldedWh, range }}
            onPress={() => setUnfolded(true)}
          />
        )}
        <SumRow
          title="Together"
          value={format.signed(shown.totalWh, format.energy)}
        />
      </RowGroup>
      {setAside.length > 0 && (
        <SetAsideRows comparison={comparison} onOverlay={onOverlay} />
      )}
    </Section>
  );
}
