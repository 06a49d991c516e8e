import type { Ticket } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  CardHeader,
  Column,
  Loaded,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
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
      <CardHeader
        {...AUTHORS[author]}
        title={author}
        detail={format.dateTime(createdAt)}
      />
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
  const navigation = useAppNavigation();
  return (
    <>
      <Column>
        <Row>
          <TicketState state={state} />
        </Row>
        <Text variant="title">{subject}</Text>
      </Column>
      <Message author="You" body={body} createdAt={createdAt} />
      {answers.map((answer, index) => (
        <Message key={index} author="Support" {...answer} />
      ))}
      {state === 'open' ? (
        <Notice
          icon="bell-outline"
          message="We will let you know when there is an answer."
        />
      ) : (
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          message="Still need help?"
          action={{
            label: 'Open a new ticket',
            onPress: () => navigation.replace('NewTicket'),
          }}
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
