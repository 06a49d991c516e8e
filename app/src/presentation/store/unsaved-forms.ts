import { confirm, type Question } from './confirmation.store';

export const DISCARD_HERE: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const DISCARD_ELSEWHERE: Question = {
  ...DISCARD_HERE,
  message: 'What you entered on another screen has not been saved.',
  cancelLabel: 'Stay here',
};

/** For each open form, whether closing it now would lose something. */
const openForms = new Set<() => boolean>();

/** Counts a form as open, until the result is called. */
export function watchForm(isUnsaved: () => boolean): () => void {
  openForms.add(isUnsaved);
  return () => void openForms.delete(isUnsaved);
}

export function hasUnsavedForm(): boolean {
  return [...openForms].some(isUnsaved => isUnsaved());
}

/** Ask before opening another site, which closes the forms of every tab. */
export async function mayCloseForms(): Promise<boolean> {
  return !hasUnsavedForm() || confirm(DISCARD_ELSEWHERE);
}
