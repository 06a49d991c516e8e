import type { HistoryView, Lens } from './history-view';
import { HistoryScreen } from './HistoryScreen';

export type HistoryParams = {
  History: { view: HistoryView; lens: Lens } | undefined;
};

export const historyScreens = { History: HistoryScreen };
