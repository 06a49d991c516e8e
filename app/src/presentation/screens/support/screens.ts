export type SupportParams = {
  Support: undefined;
  NewTicket: undefined;
};

export const supportScreens = {};
