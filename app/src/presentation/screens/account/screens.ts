export type AccountParams = {
  Account: undefined;
  Password: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = {};
