import type { ImportPreview } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Card, FigureRow, Hero, Notice, Section, Text } from '../../components';
import { useSite, useTheme } from '../../hooks';
import { flowsOf } from '../../constants/flow-looks';
import { daysOf, overlapNotices, rowsOf, spreadNote } from './import-words';

function EnergyRow({
  wh,
  ...row
}: {
  label: string;
  color?: string;
  wh: number | null;
}): ReactNode {
  const { format } = useSite();
  return wh === null ? (
    <FigureRow {...row} value="Not in this file" tone="muted" />
  ) : (
    <FigureRow {...row} value={format.energy(wh)} />
  );
}

interface Props {
  fileName: string;
  preview: ImportPreview;
}

export function FilePreview({ fileName, preview }: Props): ReactNode {
  const { site, format } = useSite();
  const { flows } = useTheme();
  const { totals, loads } = preview;
  const note = spreadNote(preview);

  return (
    <>
      <Hero
        icon="file-table-outline"
        eyebrow={`Read as ${preview.layout}`}
        title={daysOf(preview, site.timezone)}
        detail={`${rowsOf(preview, format)} in ${fileName}`}
      />
      {overlapNotices(preview, format).map(notice => (
        <Notice key={notice.title} {...notice} />
      ))}
      <Section title="Totals">
        <Card>
          {flowsOf(site, totals).map(({ flow, label, color }) => (
            <EnergyRow
              key={flow}
              label={label}
              color={flows[color]}
              wh={totals[flow]}
            />
          ))}
          {note ? (
            <Text variant="detail" tone="muted">
              {note}
            </Text>
          ) : null}
        </Card>
      </Section>
      {loads.length > 0 && (
        <Section title="Car and devices">
          <Card>
            {loads.map(({ name, wh }, column) => (
              <EnergyRow key={column} label={name} wh={wh} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
