export type ComparisonParams = {
  Compare: undefined;
};

export const comparisonScreens = {};
