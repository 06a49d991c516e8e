import Bugsnag, { type Event } from '@bugsnag/react-native';
import { ApiError } from '@noonwatt/core/contract';
import type { CrashReporter } from '../domain';

/** A word that could be an address, a link, a token, an id or a reading. */
const TELLING_WORD = /[\d@/]|[\w-]{32}/;

function withoutData(message: string): string {
  return message.replace(/\S+/g, word =>
    TELLING_WORD.test(word) ? '…' : word,
  );
}

/** Leaves where it went wrong and for which user id, and none of their data. */
function redact(event: Event): void {
  const cause: unknown = event.originalError;
  event.breadcrumbs = [];
  for (const error of event.errors) {
    // A refusal's message can quote the user's own words.
    error.errorMessage =
      cause instanceof ApiError
        ? `${cause.status} ${cause.code}`
        : withoutData(error.errorMessage);
  }
  // All refusals are made in one place, so their stacks do not tell them apart.
  if (cause instanceof ApiError) event.groupingHash = cause.code;
}

export function startCrashReports(): CrashReporter {
  Bugsnag.start({ onError: redact, onBreadcrumb: () => false });
  return {
    setUserId: id => Bugsnag.setUser(id ?? undefined),
    report: error => Bugsnag.notify(error),
  };
}
