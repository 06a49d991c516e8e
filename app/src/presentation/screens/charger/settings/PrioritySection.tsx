import type { Charger } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { ChoiceRows, Section } from '../../../components';
import { useControls, useSite } from '../../../hooks';
import { priorityChoices } from './priority-words';
import { usePriority } from './usePriority';

interface Props {
  charger: Charger;
  hasSchedules: boolean | undefined;
}

export function PrioritySection({ charger, hasSchedules }: Props): ReactNode {
  const { site, format } = useSite();
  const { isUsable } = useControls();
  const choose = usePriority(hasSchedules);
  return (
    <Section title="Priority">
      <ChoiceRows
        label="Priority"
        options={priorityChoices({ charger, site, hasSchedules, format })}
        value={charger.priority}
        onChange={choose.run}
        disabled={!isUsable || choose.isPending}
      />
    </Section>
  );
}
