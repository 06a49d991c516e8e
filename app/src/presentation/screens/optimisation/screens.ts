export type OptimisationParams = {
  Optimisation: undefined;
};

export const optimisationScreens = {};
