import type {
  ChargeOutlook,
  ChargePlan,
  PlanBlock,
  PlanTimeline,
} from '@noonwatt/core/contract';
import { capitalise } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  FigureRow,
  Notice,
  Pill,
  Row,
  Text,
} from '../../../components';
import { Chart } from '../../../components/chart';
import { GUTTER } from '../../../constants/theme';
import { themedStyles, useNow, useSite, useTheme } from '../../../hooks';
import { explainBlock } from './block-words';
import { outlookDetail, outlookHeadline, savingOf } from './outlook-words';
import { timelineEnd, useTimelineChart } from './useTimelineChart';

function Answer({
  outlook,
  blocks,
}: {
  outlook: ChargeOutlook;
  blocks: PlanBlock[];
}): ReactNode {
  const { format } = useSite();
  const now = useNow();
  const title = outlookHeadline(outlook, format, now);
  const message = outlookDetail(outlook, blocks, format, now);
  if (!outlook.onTime)
    return <Notice tone="warning" title={title} message={message} />;
  return (
    <Column gap="xs">
      <Text variant="heading">{title}</Text>
      <Text variant="detail" tone="muted">
        {message}
      </Text>
    </Column>
  );
}

function BlockRow({
  block,
  timeline,
}: {
  block: PlanBlock;
  timeline: PlanTimeline;
}): ReactNode {
  const { format } = useSite();
  const { flows, colors } = useTheme();
  const day = capitalise(format.day(block.start, useNow()));

  return (
    <FigureRow
      color={block.action === 'pause' ? colors.outline : flows.car}
      label={`${day} ${format.timeRange(block.start, block.end)}`}
      detail={explainBlock(block, timeline, format)}
      value={format.energy(block.energyWh)}
    />
  );
}

function Costs({ outlook }: { outlook: ChargeOutlook }): ReactNode {
  const styles = useStyles();
  const { format } = useSite();
  const saving = savingOf(outlook, format);
  const costs = {
    'With this plan': outlook.cost,
    'Charging at once': outlook.costIfNow,
  };
  return (
    <Column style={styles.costs}>
      <Row gap="md" justify="space-between" wrap>
        <Row gap="lg" wrap>
          {Object.entries(costs).map(([label, cost]) => (
            <Column key={label} gap="none">
              <Text variant="detail" tone="muted">
                {label}
              </Text>
              <Text variant="title">{format.money(cost)}</Text>
            </Column>
          ))}
        </Row>
        {saving && <Pill tone="good" label={saving} />}
      </Row>
      {outlook.isEstimate && (
        <Text variant="detail" tone="muted">
          Some prices are not out yet, and are estimated from recent days.
        </Text>
      )}
    </Column>
  );
}

/** A charging plan: its answer in words, its timeline, its blocks and its cost. */
export function PlanCard({ plan }: { plan: ChargePlan }): ReactNode {
  const chart = useTimelineChart(plan);
  const { outlook } = plan;
  const blocks = plan.blocks.filter(
    ({ start }) => Date.parse(start) < timelineEnd(plan),
  );
  return (
    <Card role="group" aria-label="Charging plan">
      {outlook && <Answer outlook={outlook} blocks={blocks} />}
      {chart.series.length > 0 && (
        <Chart
          data={chart}
          height={150}
          summary="Planned charging by quarter-hour, with spare solar power and prices"
        />
      )}
      {blocks.map(block => (
        <BlockRow key={block.id} block={block} timeline={plan.timeline} />
      ))}
      {!outlook && blocks.length === 0 && (
        <Text variant="detail" tone="muted">
          No charging is planned. A schedule has the car ready on time, at the
          least cost.
        </Text>
      )}
      {outlook && outlook.cost !== null && <Costs outlook={outlook} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  costs: {
    paddingTop: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
