import type { PickedFile } from '../../../domain';
import { ImportFileScreen } from './ImportFileScreen';
import { ImportsScreen } from './ImportsScreen';

export type ImportParams = {
  Imports: undefined;
  ImportFile: { file: PickedFile };
};

export const importScreens = {
  Imports: ImportsScreen,
  ImportFile: ImportFileScreen,
};
