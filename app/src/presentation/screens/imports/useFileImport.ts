import { ApiError, type ImportPreview } from '@noonwatt/core/contract';
import { useCallback, useEffect, useState } from 'react';
import type { PickedFile, ProgressListener } from '../../../domain';
import { useAction, useSite } from '../../hooks';
import { explainFailure } from '../../store';
import { importFile, previewFile } from '../../store/imports.store';

const FILE_REFUSALS = [400, 413];

interface ImportState {
  preview?: ImportPreview;
  /** How much of the file has been sent, until the server answers. */
  sent?: number;
  failure?: { message: string; isAboutFile: boolean };
  isDone?: boolean;
}

export interface FileImport extends ImportState {
  read: () => Promise<void>;
  confirm: () => Promise<unknown>;
}

/** Previews a file at once, and imports it when that is confirmed. */
export function useFileImport(file: PickedFile): FileImport {
  const { siteId } = useSite();
  const [state, setState] = useState<ImportState>({ sent: 0 });

  const send = useCallback(
    async (upload: (onProgress: ProgressListener) => Promise<ImportState>) => {
      const show = (next: ImportState): void =>
        setState(({ preview }) => ({ preview, ...next }));
      // A phone may report progress after the reply has come.
      const onProgress = (sent: number): void =>
        setState(now => (now.sent === undefined ? now : { ...now, sent }));

      show({ sent: 0 });
      try {
        show(await upload(onProgress));
      } catch (error) {
        const isAboutFile =
          error instanceof ApiError && FILE_REFUSALS.includes(error.status);
        show({ failure: { message: explainFailure(error), isAboutFile } });
      }
    },
    [],
  );

  const read = useCallback(
    () =>
      send(async onProgress => ({
        preview: await previewFile(siteId, file, onProgress),
      })),
    [send, siteId, file],
  );
  useEffect(() => void read(), [read]);

  const { run: confirm } = useAction(() =>
    send(async onProgress => {
      await importFile(siteId, file, onProgress);
      return { isDone: true };
    }),
  );

  return { ...state, read, confirm };
}
