import { z } from 'zod';
import { parseStored } from '../parse-stored';
import { reportError, services } from '../services';

/** Names one request of one route. */
export interface Address {
  key: string;
  route: string;
  siteId?: string;
}

export interface SavedReply {
  data: unknown;
  updatedAt: number;
}

const INDEX_FILE = 'index.json';
/** Longest unused first. */
const indexSchema = z.array(
  z.object({
    key: z.string(),
    route: z.string(),
    siteId: z.string().optional(),
    file: z.int(),
  }),
);
type Index = z.infer<typeof indexSchema>;

let index: Index = [];
let lastChange: Promise<void> = Promise.resolve();

/** Changes run in turn, so that a slow write cannot outlive a later clearing. */
function inTurn(change: () => Promise<void>): void {
  lastChange = lastChange.then(change).catch(reportError);
}

function replaceIndex(next: Index): void {
  const { fileCache } = services();
  for (const { file } of index.filter(record => !next.includes(record))) {
    inTurn(() => fileCache.remove(`${file}.json`));
  }
  index = next;
  inTurn(() => fileCache.write(INDEX_FILE, JSON.stringify(next)));
}

export async function openSavedReplies(): Promise<void> {
  await lastChange;
  const stored = services().fileCache.read(INDEX_FILE);
  index = (await parseStored(stored, indexSchema)) ?? [];
}

/** The most recently saved of the replies that match. */
export async function readSavedReply(
  matches: (address: Address) => boolean,
  data: z.ZodType,
): Promise<SavedReply | undefined> {
  const record = index.filter(matches).at(-1);
  if (!record) return undefined;
  return parseStored(
    services().fileCache.read(`${record.file}.json`),
    z.object({ key: z.literal(record.key), data, updatedAt: z.number() }),
  );
}

/** Keeps the `limit` most recently saved replies of the route. */
export function saveReply(
  address: Address,
  reply: SavedReply,
  limit: number,
): void {
  const { fileCache } = services();
  const known = index.find(({ key }) => key === address.key);
  const record = known ?? {
    ...address,
    file: Math.max(0, ...index.map(({ file }) => file)) + 1,
  };
  index = [...index.filter(other => other !== record), record];
  if (!known) {
    const surplus = index
      .filter(({ route }) => route === address.route)
      .slice(0, -limit);
    replaceIndex(index.filter(other => !surplus.includes(other)));
  }
  inTurn(() =>
    fileCache.write(
      `${record.file}.json`,
      JSON.stringify({ key: address.key, ...reply }),
    ),
  );
}

export function removeSavedReplies(
  matches: (address: Address) => boolean,
): void {
  if (index.some(matches)) replaceIndex(index.filter(other => !matches(other)));
}

export function clearSavedReplies(): void {
  const { fileCache } = services();
  index = [];
  inTurn(() => fileCache.clear());
}
