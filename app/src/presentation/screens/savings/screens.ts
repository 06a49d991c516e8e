export type SavingsParams = {
  Savings: undefined;
};

export const savingsScreens = {};
