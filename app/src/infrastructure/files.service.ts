import * as fs from '@dr.pogodin/react-native-fs';
import { CSV_FILE } from '@noonwatt/core/contract';
import Share from 'react-native-share';
import type {
  FileCache,
  FilePicker,
  FileSharing,
  FileTransfer,
  LocalFile,
} from '../domain';

/** Among the caches, which backups leave out and the share sheet may read. */
const FOLDER = `${fs.CachesDirectoryPath}/noonwatt`;
/** The picker gives an opaque address, and no name. */
const PICKED_FILE_NAME = 'readings.csv';

const pathOf = (name: string): string => `${FOLDER}/${name}`;

async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** The system may empty the caches at any time, so the folder is made anew. */
async function freePathOf(name: string): Promise<string> {
  await fs.mkdir(FOLDER);
  await removeIfThere(pathOf(name));
  return pathOf(name);
}

async function describeFile(name: string): Promise<LocalFile> {
  const { size } = await fs.stat(pathOf(name));
  return { name, uri: encodeURI(`file://${pathOf(name)}`), sizeBytes: size };
}

export const fileCache: FileCache = {
  read: async name =>
    (await fs.exists(pathOf(name))) ? fs.readFile(pathOf(name)) : null,
  async write(name, text) {
    await fs.mkdir(FOLDER);
    await fs.writeFile(pathOf(name), text);
  },
  remove: name => removeIfThere(pathOf(name)),
  clear: () => removeIfThere(FOLDER),
};

export const filePicker: FilePicker = {
  async pick() {
    const [address] = await fs.pickFile();
    if (!address) return null;
    // The uploader cannot read a picked address, only a file of our own.
    await fs.copyFile(address, await freePathOf(PICKED_FILE_NAME));
    return { ...(await describeFile(PICKED_FILE_NAME)), isNameless: true };
  },
};

/** The uploader rejects for a status of 400 or more, with the reply attached. */
function refusalOf(error: { result?: fs.UploadResultT }): fs.UploadResultT {
  if (error.result) return error.result;
  throw error;
}

export const fileTransfer: FileTransfer = {
  async upload({ url, headers }, { name }, onProgress) {
    const job = fs.uploadFiles({
      toUrl: url,
      headers,
      binaryStreamOnly: true,
      files: [{ filename: name, filepath: pathOf(name), filetype: CSV_FILE }],
      progress: sent =>
        onProgress?.(sent.totalBytesSent / sent.totalBytesExpectedToSend),
    });
    const { statusCode, body } = await job.promise.catch(refusalOf);
    return { status: statusCode, body };
  },
  async download({ url, headers }, fileName) {
    const toFile = await freePathOf(fileName);
    const { statusCode, body = '' } = await fs.downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
    }).promise;
    return statusCode === 200
      ? describeFile(fileName)
      : { status: statusCode, body };
  },
};

export const fileSharing: FileSharing = {
  async share({ uri }) {
    await Share.open({ url: uri, type: CSV_FILE, failOnCancel: false });
  },
};
