import { OptimisationScreen } from './OptimisationScreen';

export type OptimisationParams = {
  Optimisation: undefined;
};

export const optimisationScreens = { Optimisation: OptimisationScreen };
