import { inviteSchema, type Member } from '@noonwatt/core/contract';
import { type ReactNode, useState } from 'react';
import {
  Card,
  EmailField,
  Form,
  IconButton,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  Section,
  showBanner,
  SubmitButton,
} from '../../components';
import { useAction, useRemote, useSite, useUser } from '../../hooks';
import {
  inviteMember,
  membersStore,
  removeMember,
} from '../../store/members.store';

const ROLES = { owner: 'Owner', member: 'Member' };

function RemoveButton({ member }: { member: Member }): ReactNode {
  const { site, siteId } = useSite();
  const { id: memberId, email, status } = member;
  const confirm =
    status === 'pending'
      ? {
          title: 'Cancel this invitation?',
          message: `${email} will not be able to join.`,
          confirmLabel: 'Cancel invitation',
          cancelLabel: 'Keep it',
        }
      : {
          title: 'Remove this member?',
          message: `${email} will no longer see or control ${site.name}.`,
          confirmLabel: 'Remove member',
        };
  const remove = useAction(() => removeMember({ siteId, memberId }), {
    confirm,
  });
  return (
    <IconButton
      icon="account-remove-outline"
      tone="bad"
      label={`Remove ${email}`}
      onPress={remove.run}
      isPending={remove.isPending}
    />
  );
}

function MemberRow({ member }: { member: Member }): ReactNode {
  const { isOwner } = useSite();
  const isMe = member.userId === useUser()?.id;
  const isInvited = member.status === 'pending';
  const standing = isInvited ? 'Invitation pending' : ROLES[member.role];
  return (
    <ListRow
      icon={isInvited ? 'email-fast-outline' : 'account-outline'}
      tone={isInvited ? 'warning' : 'primary'}
      // A long address then breaks at its @, not within a word.
      title={member.email.replace('@', '\u200b@')}
      detail={isMe ? `${standing} · You` : standing}
      control={isOwner && !isMe && <RemoveButton member={member} />}
    />
  );
}

function InviteForm(): ReactNode {
  const { siteId } = useSite();
  const [timesSent, setTimesSent] = useState(0);
  return (
    <Section title="Invite someone">
      <Card>
        <Form
          key={timesSent}
          schema={inviteSchema}
          initialValues={{ email: '' }}
          refusalFields={{ already_invited: 'email' }}
          onSubmit={async body => {
            await inviteMember({ siteId, body });
            showBanner({ tone: 'good', title: 'Invitation sent' });
            setTimesSent(timesSent + 1);
          }}
        >
          <EmailField
            autoComplete="off"
            hint="They join by signing in with this address."
            submitsForm
          />
          <SubmitButton label="Send invitation" />
        </Form>
      </Card>
    </Section>
  );
}

export function MembersScreen(): ReactNode {
  const { siteId, isOwner } = useSite();
  const members = useRemote(membersStore, { siteId });
  return (
    <Screen title="Members" updatedAt={members.updatedAt}>
      <Loaded remote={members}>
        {list => (
          <RowGroup footnote="Members see this site's data and control its charger, battery and devices. Only the owner changes how it is set up.">
            {list.map(member => (
              <MemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      {isOwner && <InviteForm />}
    </Screen>
  );
}
