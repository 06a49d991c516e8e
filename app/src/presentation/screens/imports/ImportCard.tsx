import type { Import } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Card, CardHeader, FigureRow } from '../../components';
import { useAction, useSite, useTheme } from '../../hooks';
import { undoImport } from '../../store/imports.store';
import { UndoRow } from '../corrections/UndoRow';
import { flowsOf } from '../../constants/flow-looks';
import { daysOf } from './import-words';

export function ImportCard({ item }: { item: Import }): ReactNode {
  const { site, siteId, format } = useSite();
  const { flows } = useTheme();
  const { totals } = item;
  const days = daysOf(item, site.timezone);
  const undo = useAction(() => undoImport({ siteId, importId: item.id }), {
    confirm: {
      title: 'Undo this import?',
      message: `Its readings for ${days} leave your history, and whatever they replaced comes back.`,
      confirmLabel: 'Undo import',
    },
    success: 'Import undone',
  });

  return (
    <Card role="group" aria-label={`Import of ${days}`}>
      <CardHeader
        icon="file-table-outline"
        title={days}
        detail={[item.layout, item.fileName].filter(Boolean).join(' · ')}
      />
      {flowsOf(site, totals)
        .filter(({ flow }) => totals[flow] !== null)
        .map(({ flow, label, color }) => (
          <FigureRow
            key={flow}
            label={label}
            color={flows[color]}
            value={format.energy(totals[flow])}
          />
        ))}
      <UndoRow verb="Imported" at={item.createdAt} undo={undo} />
    </Card>
  );
}
