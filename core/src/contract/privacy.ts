import { z } from 'zod';
import { idSchema } from './fields.ts';
import { CSV_FILE, type RouteTable } from './route.ts';

/** A site that would be deleted with its owner's account. */
const ownedSiteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The addresses of those who would lose access. */
  otherMembers: z.array(z.string()),
});
export type OwnedSite = z.infer<typeof ownedSiteSchema>;

export const privacyRoutes = {
  exportMyData: {
    method: 'GET',
    path: 'me/export',
    access: 'user',
    summary: 'All that is held for the caller and their sites, or one of them',
    query: z.object({ siteId: idSchema.optional() }),
    reply: CSV_FILE,
  },
  previewAccountDeletion: {
    method: 'GET',
    path: 'me/deletion',
    access: 'user',
    summary: 'The sites that deleting the account would delete',
    reply: z.array(ownedSiteSchema),
  },
  deleteAccount: {
    method: 'DELETE',
    path: 'me',
    access: 'user',
    summary: 'Delete the account, and the sites that it owns',
  },
} as const satisfies RouteTable;
