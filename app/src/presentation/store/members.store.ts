import type { RequestOf } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';
import { openNewSite } from './sites.store';
import { mayCloseForms } from './unsaved-forms';

export const membersStore = new RemoteStore('listMembers');

export const invitationsStore = new RemoteStore('listInvitations', {
  pollMs: MINUTE,
  persist: false,
});

export async function inviteMember(
  request: RequestOf<'inviteMember'>,
): Promise<void> {
  await api.inviteMember(request);
  await membersStore.refresh();
}

export async function removeMember(
  request: RequestOf<'removeMember'>,
): Promise<void> {
  await api.removeMember(request).finally(() => membersStore.refresh());
}

export async function acceptInvitation(invitationId: string): Promise<void> {
  if (!(await mayCloseForms())) return;
  openNewSite(
    await api
      .acceptInvitation({ invitationId })
      .finally(() => invitationsStore.refresh()),
  );
}

export async function declineInvitation(invitationId: string): Promise<void> {
  await api
    .declineInvitation({ invitationId })
    .finally(() => invitationsStore.refresh());
}
