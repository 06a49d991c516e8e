import { z } from 'zod';
import { emailSchema } from './accounts.ts';
import { ApiError } from './api-error.ts';
import { idSchema } from './fields.ts';
import type { RouteTable } from './route.ts';
import { roleSchema, siteSchema } from './sites.ts';

export const MAX_MEMBERS_A_SITE = 100;

const memberSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  /** Null until the invitation is accepted. */
  userId: idSchema.nullable(),
  email: z.string(),
  /** The same address, while its invitation is pending. */
  invitedEmail: z.string().optional(),
  role: roleSchema,
  status: z.enum(['pending', 'active']),
});
export type Member = z.infer<typeof memberSchema>;

export const inviteSchema = z.object({ email: emailSchema });

const invitationSchema = z.object({
  id: idSchema,
  siteName: z.string(),
  /** The address of the site's owner. */
  invitedBy: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberErrors = {
  alreadyInvited: () =>
    new ApiError(
      409,
      'already_invited',
      'That address is already a member, or has been invited.',
    ),
  tooMany: () =>
    new ApiError(
      409,
      'too_many_members',
      `A site can have ${MAX_MEMBERS_A_SITE} members. Remove one first.`,
    ),
  notFound: () =>
    new ApiError(404, 'member_not_found', 'That member has already left.'),
  invitationGone: () =>
    new ApiError(
      404,
      'invitation_not_found',
      'That invitation is no longer open.',
    ),
  ownerCannotLeave: () =>
    new ApiError(
      409,
      'owner_cannot_leave',
      'A site needs an owner. Delete the site instead.',
    ),
};

export const memberRoutes = {
  listMembers: {
    method: 'GET',
    path: 'sites/:siteId/members',
    access: 'member',
    summary: "A site's members and, for its owner, its open invitations",
    reply: z.array(memberSchema),
  },
  inviteMember: {
    method: 'POST',
    path: 'sites/:siteId/members',
    access: 'owner',
    summary: 'Invite an address by e-mail',
    body: inviteSchema,
    reply: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: 'sites/:siteId/members/:memberId',
    access: 'owner',
    summary: 'Remove a member, or cancel an invitation',
  },
  leaveSite: {
    method: 'POST',
    path: 'sites/:siteId/leave',
    access: 'member',
    summary: "Give up one's own access to a site",
  },
  listInvitations: {
    method: 'GET',
    path: 'invitations',
    access: 'user',
    summary: "The open invitations to the caller's address",
    reply: z.array(invitationSchema),
  },
  acceptInvitation: {
    method: 'POST',
    path: 'invitations/:invitationId/accept',
    access: 'user',
    summary: 'Join the site of an invitation',
    reply: siteSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: 'invitations/:invitationId/decline',
    access: 'user',
    summary: 'Turn an invitation down',
  },
} as const satisfies RouteTable;
