import { useRef, useState } from 'react';
import { showBanner } from '../components/feedback/ResultBanner';
import { confirm, type Question } from '../store/confirmation.store';
import { explainFailure } from '../store/explain-failure';

interface ActionOptions {
  /** Asked first. */
  confirm?: Question;
  /** Shown in a banner afterwards. */
  success?: string;
}

export interface Action<Args extends unknown[]> {
  /** Resolves to whether it was done. Never rejects. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
}

/** What a tap does: a double tap counts once, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  options: ActionOptions = {},
): Action<Args> {
  const [isPending, setPending] = useState(false);
  // State lags a render behind, which a quick second tap can beat.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      if (options.confirm && !(await confirm(options.confirm))) return false;
      setPending(true);
      await perform(...args);
      if (options.success) showBanner({ tone: 'good', title: options.success });
      return true;
    } catch (error) {
      showBanner({ tone: 'bad', title: explainFailure(error) });
      return false;
    } finally {
      isRunning.current = false;
      setPending(false);
    }
  }

  return { run, isPending };
}
