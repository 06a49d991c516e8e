import { create } from 'zustand';

export interface Question {
  title: string;
  /** What will happen, and what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless said otherwise. */
  isDestructive?: boolean;
}

interface Confirmation {
  /** Outlives its answer, so that the sheet keeps its words as it fades. */
  question?: Question;
  answer?: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<Confirmation>(() => ({}));

/** Asks in a sheet. iOS shows one sheet at a time, so ask from a screen. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().answer?.(false);
  return new Promise(resolve => {
    useConfirmation.setState({
      question,
      answer: isConfirmed => {
        useConfirmation.setState({ answer: undefined });
        resolve(isConfirmed);
      },
    });
  });
}
