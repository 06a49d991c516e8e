import type { LocalFile } from '../../../domain';
import { ImportFileScreen } from './ImportFileScreen';
import { ImportsScreen } from './ImportsScreen';

export type ImportParams = {
  Imports: undefined;
  ImportFile: { file: LocalFile };
};

export const importScreens = {
  Imports: ImportsScreen,
  ImportFile: ImportFileScreen,
};
