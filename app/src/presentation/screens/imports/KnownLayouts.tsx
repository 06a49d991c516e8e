import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_YEARS,
  PLAIN_LAYOUT_EXAMPLE,
} from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import { Card, ListRow, RowGroup, Sheet, Text } from '../../components';

export function KnownLayouts(): ReactNode {
  const [showsPlain, setShowsPlain] = useState(false);
  return (
    <>
      <RowGroup
        label="Files that Noonwatt reads"
        footnote={`CSV, up to ${MAX_IMPORT_MEGABYTES} MB and ${MAX_IMPORT_YEARS} years a file. A meter's file and an inverter's combine.`}
      >
        <ListRow
          icon="meter-electric-outline"
          title="From your meter"
          detail="Fluvius, Enedis, Octopus Energy, HomeWizard"
        />
        <ListRow
          icon="solar-power-variant-outline"
          title="From your inverter or battery"
          detail="Enphase, SolarEdge, Tesla"
        />
        <ListRow
          icon="database-export-outline"
          title="From Noonwatt"
          detail="Any site's export, with its devices"
        />
        <ListRow
          icon="table-edit"
          title="From anywhere else"
          detail="Put it in the plain layout"
          onPress={() => setShowsPlain(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={showsPlain}
        title="The plain layout"
        onClose={() => setShowsPlain(false)}
      >
        <Text>
          Give each quarter-hour, hour or day a row: when it starts, then its
          energy in Wh. Save it as CSV.
        </Text>
        <Card>
          <Text selectable variant="detail">
            {PLAIN_LAYOUT_EXAMPLE}
          </Text>
        </Card>
        <Text tone="muted">
          Leave out the columns that you do not have, and leave a cell empty if
          you do not know its value. You can add consumption_wh,
          battery_charge_wh, battery_discharge_wh, ev_wh and a column for each
          device, such as dryer_wh. For local times, name the first column
          start.
        </Text>
      </Sheet>
    </>
  );
}
