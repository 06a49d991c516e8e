import type { Invitation } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, Row } from '../../components';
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
      <CardHeader
        icon="email-open-outline"
        tone="good"
        title={`You are invited to ${siteName}`}
        detail={`By ${invitedBy}`}
      />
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
