import { formatDuration } from '@noonwatt/core/format';
import type { Interval } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { Card, CardHeader, IconButton, TimeField } from '../../components';
import { DateField, useToday } from '../../components/calendar';
import { useSite } from '../../hooks';
import { stretchName } from './correction-words';

interface Props {
  stretch: Interval;
  /** A stretch that was chosen on the graph is only named, until it is changed. */
  isGiven: boolean;
}

export function StretchFields({ stretch, isGiven }: Props): ReactNode {
  const { site, format } = useSite();
  const today = useToday();
  const [isEditing, setEditing] = useState(!isGiven);

  if (!isEditing) {
    return (
      <Card>
        <CardHeader
          title={stretchName(stretch, site.timezone, format)}
          detail={formatDuration(stretch.end - stretch.start)}
          trailing={
            <IconButton
              icon="pencil-outline"
              tone="primary"
              label="Change the times"
              onPress={() => setEditing(true)}
            />
          }
        />
      </Card>
    );
  }
  return (
    <Card>
      <DateField name="start.date" label="From" last={today} />
      <TimeField name="start.time" label="Start time" />
      <DateField name="end.date" label="Until" last={today} />
      <TimeField name="end.time" label="End time" />
    </Card>
  );
}
