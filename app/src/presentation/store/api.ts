import {
  accountErrors,
  ApiError,
  type DownloadRouteName,
  type ReplyOf,
  type RequestOf,
  siteErrors,
  type UploadRouteName,
} from '@noonwatt/core/contract';
import { z } from 'zod';
import {
  callByName,
  callsFrom,
  type LocalFile,
  NetworkError,
  type ProgressListener,
} from '../../domain';
import { followServerClock, useConnection } from './connection.store';
import { reportError, services } from './services';
import { endSession, forgetSite, useSession } from './session.store';

const SIGNED_OUT = accountErrors.signedOut().code;
const SITE_LOST = siteErrors.notFound().code;

const aboutSite = z.object({ siteId: z.string().optional() });
const timed = z.object({ serverTime: z.string() });

export function siteIdOf(request: unknown): string | undefined {
  return aboutSite.safeParse(request).data?.siteId;
}

function learnFromFailure(error: unknown, request: unknown): void {
  useConnection.setState({ isReachable: !(error instanceof NetworkError) });
  if (!(error instanceof ApiError)) return;
  reportError(error);
  if (error.code === SIGNED_OUT) endSession();
  if (error.code === SITE_LOST) forgetSite(siteIdOf(request));
}

/** Every call tells something of the network, the clock and our access. */
async function observe<Reply>(
  call: Promise<Reply>,
  request: unknown,
): Promise<Reply> {
  const token = useSession.getState().session?.token;
  try {
    const reply = await call;
    const serverTime = timed.safeParse(reply).data?.serverTime;
    if (serverTime) followServerClock(serverTime);
    useConnection.setState({ isReachable: true });
    return reply;
  } catch (error) {
    // A late refusal of an earlier session must not end this one.
    if (token === useSession.getState().session?.token) {
      learnFromFailure(error, request);
    }
    throw error;
  }
}

/** One function a route, as in `api.createRule({ siteId, body })`. */
export const api = callsFrom((name, request) =>
  observe(callByName(services().backend.calls, name, request), request),
);

export function uploadCsv<Name extends UploadRouteName>(
  name: Name,
  request: RequestOf<Name>,
  file: LocalFile,
  onProgress?: ProgressListener,
): Promise<ReplyOf<Name>> {
  const { backend } = services();
  return observe(backend.upload(name, request, file, onProgress), request);
}

/** Downloads a CSV file and opens the share sheet. `title` names the file. */
export async function shareCsv<Name extends DownloadRouteName>(
  name: Name,
  request: RequestOf<Name>,
  title: string,
): Promise<void> {
  const { backend, fileSharing } = services();
  const words = `noonwatt ${title}`.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  const download = backend.download(name, request, `${words.join('-')}.csv`);
  await fileSharing.share(await observe(download, request));
}
