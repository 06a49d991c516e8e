import type {
  FilePicker,
  FileSharing,
  FileTransfer,
  HttpReply,
  LocalFile,
} from '@noonwatt/app/src/domain';

function localFile(name: string, blob: Blob): LocalFile {
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function replyOf(response: Response): Promise<HttpReply> {
  return { status: response.status, body: await response.text() };
}

export const filePicker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? localFile(file.name, file) : null);
      };
      input.click();
    }),
};

/** A download stands in for the share sheet. */
export const fileSharing: FileSharing = {
  async share({ name, uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};

export const fileTransfer: FileTransfer = {
  async upload({ url, headers }, file, onProgress) {
    const body = await (await fetch(file.uri)).blob();
    const response = await fetch(url, { method: 'POST', headers, body });
    onProgress?.(1);
    return replyOf(response);
  },
  async download({ url, headers }, fileName) {
    const response = await fetch(url, { headers });
    return response.ok
      ? localFile(fileName, await response.blob())
      : replyOf(response);
  },
};
