import {
  MAX_TICKET_BODY_LENGTH,
  MAX_TICKET_SUBJECT_LENGTH,
  newTicketSchema,
} from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Notice,
  Screen,
  showBanner,
  SubmitButton,
  TextField,
} from '../../components';
import { useAppNavigation, useSite } from '../../hooks';
import { services } from '../../store';
import { openTicket } from '../../store/support.store';

export function NewTicketScreen(): ReactNode {
  const { site, siteId, format } = useSite();
  const navigation = useAppNavigation();
  const { appVersion, model } = services().deviceInfo;
  const count = (text: string, most: number): string =>
    `${format.number(text.length)} of ${format.number(most)} characters`;
  return (
    <Form
      schema={newTicketSchema}
      initialValues={{ subject: '', body: '' }}
      onSubmit={async ticket => {
        await openTicket(siteId, ticket);
        showBanner({ tone: 'good', title: 'Ticket sent' });
        navigation.goBack();
      }}
    >
      {({ subject, body }) => (
        <Screen
          title="New ticket"
          canRefresh={false}
          footer={<SubmitButton label="Send ticket" />}
        >
          <Card>
            <TextField
              name="subject"
              label="Subject"
              hint={count(subject, MAX_TICKET_SUBJECT_LENGTH)}
            />
            <TextField
              name="body"
              label="How can we help?"
              hint={count(body, MAX_TICKET_BODY_LENGTH)}
              multiline
            />
          </Card>
          <Notice
            tone="neutral"
            icon="paperclip"
            message={`Support also sees the site (${site.name}), the app's version (${appVersion}) and your phone's model (${model}).`}
          />
        </Screen>
      )}
    </Form>
  );
}
