import { ApiError, errorReplySchema } from '@noonwatt/core/contract';
import { type HttpReply, NetworkError } from '../domain';

const NO_CONTENT = 204;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * The one error mapper. A reply that is not ours comes from a proxy or a Wi-Fi
 * sign-in page, so the server was not reached.
 */
export function errorOf({ status, body }: HttpReply): ApiError | NetworkError {
  const refusal = errorReplySchema.safeParse(parseJson(body)).data;
  return refusal
    ? new ApiError(status, refusal.code, refusal.message)
    : new NetworkError();
}

export function readReply(reply: HttpReply): unknown {
  if (reply.status === NO_CONTENT) return undefined;
  const content = reply.status < 300 ? parseJson(reply.body) : undefined;
  if (content === undefined) throw errorOf(reply);
  return content;
}
