import {
  importErrors,
  type ImportPreview,
  importPreviewSchema,
  MAX_IMPORT_BYTES,
  type RequestOf,
} from '@noonwatt/core/contract';
import type { PickedFile, ProgressListener } from '../../domain';
import { api, uploadCsv } from './api';
import { refreshRecord } from './history.store';
import { RemoteStore } from './remote/remote-store';

export const importsStore = new RemoteStore('listImports');

export async function previewFile(
  siteId: string,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw importErrors.tooLarge();
  const request = { siteId, query: { preview: true } };
  return importPreviewSchema.parse(
    await uploadCsv('importFile', request, file, onProgress),
  );
}

export async function importFile(
  siteId: string,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<void> {
  const query = file.isNameless ? {} : { fileName: file.name };
  const request = { siteId, query };
  await uploadCsv('importFile', request, file, onProgress);
  await Promise.all([importsStore.refresh(), refreshRecord()]);
}

export async function undoImport(
  request: RequestOf<'undoImport'>,
): Promise<void> {
  await api.undoImport(request);
  await Promise.all([importsStore.refresh(), refreshRecord()]);
}
