import { isNoticeable, shownParts } from '@noonwatt/core/comparison';
import type { Comparison, SetAsideLoad } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { ListRow, Pill, RowGroup, Section } from '../../../components';
import { useSite } from '../../../hooks';
import { ChangeRow, SumRow } from './ChangeRow';

const REASONS: Record<SetAsideLoad['reason'], string> = {
  new: 'New',
  removed: 'Removed',
  partly_metered: 'Partly metered',
};

interface Props {
  comparison: Comparison;
  onOverlay: (key: string) => void;
}

export function PartsSection({ comparison, onOverlay }: Props): ReactNode {
  const { format } = useSite();
  const shown = shownParts(comparison);
  const parts = shown.parts.filter(part => part.wh !== 0 || isNoticeable(part));
  const { setAside } = comparison;
  if (parts.length + setAside.length <= 1) return null;

  const range = parts.map(part => part.wh);
  return (
    <Section title="Where it went">
      <RowGroup>
        {parts.map(part => (
          <ChangeRow
            key={part.key}
            title={part.name}
            detail={`${format.energy(part.base)} → ${format.energy(part.period)}`}
            change={format.signed(part.wh, format.energy)}
            span={{ from: 0, to: part.wh, range }}
            onPress={() => onOverlay(part.key)}
          />
        ))}
        <SumRow
          title="Together"
          value={format.signed(shown.totalWh, format.energy)}
        />
      </RowGroup>
      {setAside.length > 0 && (
        <RowGroup
          label="Inside everything else"
          footnote="A meter that missed over a tenth of either period is never named as a cause."
        >
          {setAside.map(load => (
            <ListRow
              key={load.key}
              title={load.name}
              trailing={<Pill label={REASONS[load.reason]} />}
              onPress={() => onOverlay(load.key)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
