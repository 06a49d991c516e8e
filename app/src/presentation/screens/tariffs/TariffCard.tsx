import type { Tariff } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  CardHeader,
  FigureRow,
  Pill,
  Row,
} from '../../components';
import { useToday } from '../../components/calendar';
import { useAction, useAppNavigation, useSite } from '../../hooks';
import { deleteTariff } from '../../store/tariffs.store';
import { TARIFF_KINDS, termsInWords, validityOf } from './tariff-words';

interface Props {
  tariff: Tariff;
  previous: Tariff | undefined;
  next: Tariff | undefined;
}

export function TariffCard({ tariff, previous, next }: Props): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const remove = useAction(() => deleteTariff(siteId, tariff.id), {
    confirm: {
      title: 'Delete this tariff?',
      message: previous
        ? 'Its days will be priced by the tariff before it.'
        : 'Its days will have no price, so they will show no costs or savings.',
      confirmLabel: 'Delete tariff',
    },
    success: 'Tariff deleted',
  });
  const hasStarted = ({ validFrom }: Tariff): boolean =>
    !validFrom || validFrom <= today;
  const isCurrent = hasStarted(tariff) && !(next && hasStarted(next));
  const { icon, label } = TARIFF_KINDS[tariff.kind];
  const validity = validityOf(tariff, next);

  return (
    <Card role="group" aria-label={`${label} tariff, ${validity}`}>
      <CardHeader
        icon={icon}
        tone={isCurrent ? 'primary' : 'neutral'}
        title={label}
        detail={validity}
        trailing={isCurrent && <Pill label="Current" tone="good" />}
      />
      {termsInWords(tariff, format).map(term => (
        <FigureRow key={`${term.label} ${term.detail}`} {...term} />
      ))}
      <Row>
        <Button
          grow
          variant="secondary"
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigate('TariffForm', { tariffId: tariff.id })}
        />
        <Button
          grow
          variant="plainDanger"
          icon="trash-can-outline"
          label="Delete"
          isPending={remove.isPending}
          onPress={remove.run}
        />
      </Row>
    </Card>
  );
}
