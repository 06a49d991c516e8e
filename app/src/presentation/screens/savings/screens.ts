import { SavingsScreen } from './SavingsScreen';

export type SavingsParams = {
  Savings: undefined;
};

export const savingsScreens = { Savings: SavingsScreen };
