import type { Ticket } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  IconBadge,
  Loaded,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { useRemote, useSite } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { ticketsStore } from '../../store/support.store';
import { TicketState } from './TicketState';

const AUTHORS = {
  You: { icon: 'account-outline', tone: 'primary' },
  Support: { icon: 'lifebuoy', tone: 'good' },
} as const;

function Message({
  author,
  body,
  createdAt,
}: Ticket['answers'][number] & { author: keyof typeof AUTHORS }): ReactNode {
  const { format } = useSite();
  return (
    <Card>
      <Row gap="gutter">
        <IconBadge size="sm" {...AUTHORS[author]} />
        <Column gap="none" grow>
          <Text variant="strong">{author}</Text>
          <Text variant="detail" tone="muted">
            {format.dateTime(createdAt)}
          </Text>
        </Column>
      </Row>
      <Text selectable>{body}</Text>
    </Card>
  );
}

function Conversation({
  subject,
  state,
  body,
  createdAt,
  answers,
}: Ticket): ReactNode {
  return (
    <>
      <Row align="flex-start">
        <Column grow>
          <Text variant="title">{subject}</Text>
        </Column>
        <TicketState state={state} />
      </Row>
      <Message author="You" body={body} createdAt={createdAt} />
      {answers.map((answer, index) => (
        <Message key={index} author="Support" {...answer} />
      ))}
      {state === 'open' && (
        <Notice
          icon="bell-outline"
          message="We will let you know when there is an answer."
        />
      )}
    </>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { number } = route.params;
  const tickets = useRemote(ticketsStore, { siteId: useSite().siteId });
  const ticket = tickets.data?.find(candidate => candidate.number === number);
  return (
    <Screen title={`Ticket ${number}`} updatedAt={tickets.updatedAt}>
      <Loaded remote={tickets}>
        {() => ticket && <Conversation {...ticket} />}
      </Loaded>
    </Screen>
  );
}
