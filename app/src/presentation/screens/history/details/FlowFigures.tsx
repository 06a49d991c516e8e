import type { PeriodSummary, Readings } from '@noonwatt/core/contract';
import { memo, type ReactNode } from 'react';
import { Card, FigureRow, Section } from '../../../components';
import { useSite, useTheme } from '../../../hooks';
import { flowsOf } from '../../../constants/flow-looks';
import { sourcedWh } from '../history-words';
import { Shares } from './Shares';

function Sources({ summary }: { summary: PeriodSummary }): ReactNode {
  const { flows } = useTheme();
  const parts = [
    { key: 'sun', label: 'Sun', color: flows.solar, wh: summary.fromSolarWh },
    {
      key: 'battery',
      label: 'Battery',
      color: flows.battery,
      wh: summary.fromBatteryWh,
    },
    { key: 'grid', label: 'Grid', color: flows.import, wh: summary.fromGridWh },
  ];
  if (!summary.fromSolarWh && !summary.fromBatteryWh) return null;

  return (
    <Section title="Where your use came from">
      <Shares
        parts={parts.filter(({ key, wh }) => wh || key === 'grid')}
        wholeWh={sourcedWh(summary)}
      />
    </Section>
  );
}

function Highlights({ summary }: { summary: PeriodSummary }): ReactNode {
  const { format } = useSite();
  const { selfConsumptionPercent, peak, alwaysOnW } = summary;
  if ((selfConsumptionPercent ?? peak ?? alwaysOnW) === null) return null;

  return (
    <Section title="Worth knowing">
      <Card>
        {selfConsumptionPercent !== null && (
          <FigureRow
            label="Self-consumption"
            detail="The share of your solar that you kept"
            value={format.percent(selfConsumptionPercent)}
          />
        )}
        {peak && (
          <FigureRow
            label="Highest quarter-hour of import"
            detail={`${format.dateTime(peak.ts)}. Capacity tariffs bill this.`}
            value={format.power(peak.powerW)}
          />
        )}
        {alwaysOnW !== null && (
          <FigureRow
            label="Always on"
            detail="What runs even in the quietest hours"
            value={format.power(alwaysOnW)}
          />
        )}
      </Card>
    </Section>
  );
}

export const FlowFigures = memo(function PeriodFlowFigures({
  readings,
}: {
  readings: Readings;
}): ReactNode {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const { totals, summary } = readings;
  if (summary.coverage === 0) return null;

  return (
    <>
      <Section title="Totals">
        <Card>
          {flowsOf(site, totals).map(({ flow, label, color }) => (
            <FigureRow
              key={flow}
              label={label}
              color={flows[color]}
              value={
                totals[flow] === null ? 'Unknown' : format.energy(totals[flow])
              }
            />
          ))}
        </Card>
      </Section>
      <Sources summary={summary} />
      <Highlights summary={summary} />
    </>
  );
});
