export type HistoryParams = {
  History: undefined;
};

export const historyScreens = {};
