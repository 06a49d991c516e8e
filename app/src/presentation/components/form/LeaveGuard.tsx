import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, useFormState } from 'react-final-form';
import { confirm, type Question } from '../../store/confirmation.store';

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before going back would lose what was entered. */
export function LeaveGuard(): null {
  const navigation = useNavigation();
  const form = useForm();
  const { dirty = false } = useFormState({ subscription: { dirty: true } });

  usePreventRemove(dirty, async ({ data }) => {
    const state = form.getState();
    const isSaved = state.submitSucceeded && !state.dirtySinceLastSubmit;
    const mayLeave = state.pristine || state.submitting || isSaved;
    if (mayLeave || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });
  return null;
}
