export type CorrectionParams = {
  Corrections: undefined;
};

export const correctionScreens = {};
