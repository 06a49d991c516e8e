import type { Invitation } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Button, Card, Column, IconBadge, Row, Text } from '../../components';
import { useAction, useRemote } from '../../hooks';
import {
  acceptInvitation,
  declineInvitation,
  invitationsStore,
} from '../../store/members.store';

function InvitationCard({ id, siteName, invitedBy }: Invitation): ReactNode {
  const accept = useAction(() => acceptInvitation(id));
  const decline = useAction(() => declineInvitation(id), {
    confirm: {
      title: 'Decline this invitation?',
      message: `You will need a new one to join ${siteName}.`,
      confirmLabel: 'Decline invitation',
    },
  });
  return (
    <Card>
      <Row gap="gutter">
        <IconBadge icon="email-open-outline" tone="good" />
        <Column gap="none" grow>
          <Text variant="strong">You are invited to {siteName}</Text>
          {invitedBy ? (
            <Text variant="detail" tone="muted">
              By {invitedBy}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row>
        <Button
          grow
          variant="secondary"
          label="Decline"
          onPress={decline.run}
          isPending={decline.isPending}
        />
        <Button
          grow
          label="Accept"
          onPress={accept.run}
          isPending={accept.isPending}
        />
      </Row>
    </Card>
  );
}

/** The user's open invitations; usually nothing. */
export function Invitations(): ReactNode {
  return useRemote(invitationsStore, {}).data?.map(invitation => (
    <InvitationCard key={invitation.id} {...invitation} />
  ));
}
