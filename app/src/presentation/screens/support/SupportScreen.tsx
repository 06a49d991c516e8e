import type { SupportContacts } from '@noonwatt/core/contract';
import { type ReactNode, useContext } from 'react';
import {
  Button,
  Card,
  Empty,
  Hero,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  Section,
  showBanner,
} from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { SiteContext } from '../../providers/SiteContext';
import { services } from '../../store';
import { supportContactsStore, ticketsStore } from '../../store/support.store';
import { TicketState } from './TicketState';

function reach(scheme: 'tel' | 'sms' | 'mailto', address: string): void {
  services()
    .links.open(`${scheme}:${address.replace(/\s/g, '')}`)
    .catch(() =>
      showBanner({
        tone: 'bad',
        title: 'This device has no app for that',
        message: `Reach us at ${address}.`,
      }),
    );
}

function Contacts({ phone, sms, email }: SupportContacts): ReactNode {
  return (
    <>
      <Hero
        icon="hours-24"
        eyebrow="Every day, day and night"
        title="We are here to help"
        detail={phone}
      >
        <Row>
          <Button
            grow
            variant="onHero"
            icon="phone"
            label="Call"
            onPress={() => reach('tel', phone)}
          />
          <Button
            grow
            variant="onHero"
            icon="message-text"
            label="Message"
            onPress={() => reach('sms', sms)}
          />
        </Row>
      </Hero>
      <RowGroup>
        <ListRow
          icon="email-outline"
          title="E-mail us"
          detail={email}
          onPress={() => reach('mailto', email)}
        />
      </RowGroup>
    </>
  );
}

function Tickets(): ReactNode {
  const { siteId, format } = useSite();
  const { navigate } = useAppNavigation();
  const tickets = useRemote(ticketsStore, { siteId });
  const openOne = {
    label: 'Open a ticket',
    onPress: () => navigate('NewTicket'),
  };
  return (
    <Section
      title="Your tickets"
      action={tickets.data?.length === 0 ? undefined : openOne}
    >
      <Loaded remote={tickets}>
        {list =>
          list.length === 0 ? (
            <Card>
              <Empty
                icon="ticket-outline"
                title="No tickets"
                message="Write to us, and read the answer here."
                action={openOne}
              />
            </Card>
          ) : (
            <RowGroup>
              {list.map(({ number, subject, createdAt, state }) => (
                <ListRow
                  key={number}
                  title={subject}
                  detail={`Ticket ${number} · ${format.date(createdAt)}`}
                  trailing={<TicketState state={state} />}
                  onPress={() => navigate('Ticket', { number })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

export function SupportScreen(): ReactNode {
  const contacts = useRemote(supportContactsStore, {});
  const hasSite = useContext(SiteContext) !== null;
  return (
    <Screen title="Support" updatedAt={contacts.updatedAt}>
      <Loaded remote={contacts}>{data => <Contacts {...data} />}</Loaded>
      {hasSite && <Tickets />}
    </Screen>
  );
}
