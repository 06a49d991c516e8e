import type { Site } from '@noonwatt/core/contract';
import { listOf } from '@noonwatt/core/format';
import { api } from './api';
import { confirm } from './confirmation.store';
import { endSession, forgetSite, useSession } from './session.store';

// Each question is built from a fresh reply, so that it names everyone affected.

const SITE_CONTENTS =
  'history, charging sessions, schedules, rules, tariffs and tickets';

function warning(losses: string[], others: string[]): string {
  const access =
    others.length > 0
      ? [`${listOf([...new Set(others)])} will lose access.`]
      : [];
  const finality =
    'This cannot be undone. To keep a copy, export your data first.';
  return [...losses, ...access, finality].join('\n\n');
}

export async function askAndDeleteSite({
  id: siteId,
  name,
}: Site): Promise<void> {
  const me = useSession.getState().session?.user.id;
  const others = (await api.listMembers({ siteId }))
    .filter(({ status, userId }) => status === 'active' && userId !== me)
    .map(({ email }) => email);
  const loss = `All its ${SITE_CONTENTS} will be deleted. Its gateway can then be paired again.`;
  const question = {
    title: `Delete ${name}?`,
    message: warning([loss], others),
    confirmLabel: 'Delete for good',
  };
  if (!(await confirm(question))) return;
  await api.deleteSite({ siteId });
  forgetSite(siteId);
}

export async function askAndLeaveSite({
  id: siteId,
  name,
}: Site): Promise<void> {
  const question = {
    title: `Leave ${name}?`,
    message:
      'You will no longer see or control it, until its owner invites you again.',
    confirmLabel: 'Leave',
  };
  if (!(await confirm(question))) return;
  await api.leaveSite({ siteId });
  forgetSite(siteId);
}

export async function askAndDeleteAccount(): Promise<void> {
  const sites = await api.previewAccountDeletion();
  const losses = [
    'Your account, its tickets and its notifications will be deleted.',
  ];
  if (sites.length > 0) {
    const names = listOf(sites.map(({ name }) => name));
    losses.push(`So will ${names}, with all ${SITE_CONTENTS}.`);
  }
  const others = sites.flatMap(({ otherMembers }) => otherMembers);
  const question = {
    title: 'Delete your account?',
    message: warning(losses, others),
    confirmLabel: 'Delete for good',
  };
  if (!(await confirm(question))) return;
  await api.deleteAccount();
  endSession();
}
