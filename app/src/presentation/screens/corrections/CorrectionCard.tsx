import type { Correction } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Card, CardHeader, FigureRow, Text } from '../../components';
import { useAction, useSite } from '../../hooks';
import { undoCorrection } from '../../store/corrections.store';
import { energyOrUnknown, stretchName, targetName } from './correction-words';
import { UndoRow } from './UndoRow';

export function CorrectionCard({
  correction,
}: {
  correction: Correction;
}): ReactNode {
  const { site, siteId, format } = useSite();
  const { id, from, to, target, wh, originalWh, note } = correction;
  const stretch = { start: Date.parse(from), end: Date.parse(to) };
  const when = stretchName(stretch, site.timezone, format);
  const name = targetName(correction);
  const undo = useAction(() => undoCorrection({ siteId, correctionId: id }), {
    confirm: {
      title: 'Undo this correction?',
      message: `What was recorded for ${when} comes back, in totals, costs and comparisons too.`,
      confirmLabel: 'Undo correction',
    },
    success: 'Correction undone',
  });

  return (
    <Card role="group" aria-label={`${name}, ${when}`}>
      <CardHeader
        icon={wh === null ? 'eye-off-outline' : 'pencil-outline'}
        title={`${name} ${wh === null ? 'marked as unknown' : 'reading corrected'}`}
        detail={when}
      />
      <FigureRow
        label={target === 'all' ? 'Consumption was' : 'Was'}
        value={energyOrUnknown(originalWh, format)}
        tone="muted"
      />
      <FigureRow label="Now" value={energyOrUnknown(wh, format)} />
      {note ? <Text tone="muted">“{note}”</Text> : null}
      <UndoRow verb="Changed" at={correction.createdAt} undo={undo} />
    </Card>
  );
}
