import type { PickedFile } from '../../../domain';
import { type Action, useAction } from '../../hooks';
import { services } from '../../store';

export function useFilePicker(onPick: (file: PickedFile) => void): Action<[]> {
  return useAction(async () => {
    const file = await services().filePicker.pick();
    if (file) onPick(file);
  });
}
