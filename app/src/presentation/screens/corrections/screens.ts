import { CorrectionFormScreen } from './CorrectionFormScreen';
import { CorrectionsScreen } from './CorrectionsScreen';

export type CorrectionParams = {
  Corrections: undefined;
  /** The stretch to start from, as instants. */
  CorrectionForm: { start?: string; end?: string } | undefined;
};

export const correctionScreens = {
  Corrections: CorrectionsScreen,
  CorrectionForm: CorrectionFormScreen,
};
