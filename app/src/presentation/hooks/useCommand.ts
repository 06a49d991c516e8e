import type {
  Command,
  CommandFailure,
  CommandRequest,
} from '@noonwatt/core/contract';
import { useEffect, useState } from 'react';
import type { NoticeProps } from '../components/feedback/Notice';
import { showBanner } from '../components/feedback/ResultBanner';
import {
  sendCommand,
  targetKey,
  usePendingRequests,
} from '../store/commands.store';
import { explainFailure } from '../store/explain-failure';
import { useControls } from './useControls';
import { useIsVisible } from './useIsVisible';
import { useSite } from './useSite';

/** The titles of the banner that tells how a command ended. */
interface CommandWords {
  done: string;
  failed: string;
}

export interface Commander {
  /** Resolves to whether the installation obeyed. Never rejects. */
  send: (request: CommandRequest, words: CommandWords) => Promise<boolean>;
  /** What is on its way to this target. */
  pending: CommandRequest | undefined;
  /** While a command is on its way, or the phone or installation is offline. */
  isDisabled: boolean;
  /** The last command's failure, for a `Notice` that outlasts the banner. */
  failure: NoticeProps | null;
}

const FAILURES: Record<CommandFailure, string> = {
  not_delivered: 'The command did not reach the installation.',
  not_acknowledged: 'The installation did not answer in time.',
  refused: 'The installation refused.',
  replaced: 'A newer command took its place.',
};

function failureOf({ failure, reason }: Command): string {
  if (reason) return `The installation refused: ${reason}`;
  return FAILURES[failure ?? 'not_acknowledged'];
}

/**
 * Commands for one target: `charger`, `battery` or a device's id. `refresh` asks
 * again for what the screen shows of it.
 */
export function useCommand(
  slot: string,
  refresh: () => Promise<unknown>,
): Commander {
  const { siteId } = useSite();
  const { isUsable } = useControls();
  const key = targetKey(siteId, slot);
  const pending = usePendingRequests(requests => requests[key]);

  const [failure, setFailure] = useState<NoticeProps | null>(null);
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) setFailure(null);
  }, [isVisible]);

  const send: Commander['send'] = async (request, words) => {
    // The store is ahead of the render, which a quick second tap can beat.
    if (usePendingRequests.getState()[key]) return false;
    setFailure(null);
    const message = await sendCommand(siteId, request, refresh).then(
      command => (command.state === 'acked' ? null : failureOf(command)),
      explainFailure,
    );
    if (message === null) {
      showBanner({ tone: 'good', title: words.done });
      return true;
    }
    const action = { label: 'Retry', onPress: () => send(request, words) };
    const notice = {
      tone: 'bad',
      title: words.failed,
      message,
      action,
    } as const;
    setFailure(notice);
    showBanner(notice);
    return false;
  };

  return {
    send,
    pending,
    failure,
    isDisabled: !isUsable || pending !== undefined,
  };
}
