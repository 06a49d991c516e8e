import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormApi } from 'final-form';
import { useEffect } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { confirm } from '../../store/confirmation.store';
import { DISCARD_HERE, watchForm } from '../../store/unsaved-forms';

function isUnsaved(form: FormApi): boolean {
  const state = form.getState();
  const isSaved = state.submitSucceeded && !state.dirtySinceLastSubmit;
  return !(state.pristine || state.submitting || isSaved);
}

/** Asks before going back, or to another site, would lose what was entered. */
export function LeaveGuard(): null {
  const navigation = useNavigation();
  const form = useForm();
  const { dirty = false } = useFormState({ subscription: { dirty: true } });

  useEffect(() => watchForm(() => isUnsaved(form)), [form]);
  usePreventRemove(dirty, async ({ data }) => {
    if (!isUnsaved(form) || (await confirm(DISCARD_HERE))) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
