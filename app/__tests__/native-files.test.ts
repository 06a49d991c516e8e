import { TurboModuleRegistry } from 'react-native';
import { NetworkError } from '../src/domain';
import { createHttpBackend } from '../src/infrastructure/backend.service';

// The file library's real JavaScript runs; only its native half is stood in for.
const nativeHalf = {
  getConstants: () => ({ CachesDirectoryPath: '/caches' }),
  exists: async () => false,
  mkdir: jest.fn(),
  stat: async () => ({ size: 12 }),
  onUploadProgress: () => ({ remove: jest.fn() }),
  uploadFiles: jest.fn(),
  downloadFile: jest.fn(),
};
jest.mock('react-native-share', () => ({}));
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeHalf);
const { fileTransfer } = require('../src/infrastructure/files.service');

const backend = createHttpBackend('https://api.example.com', fileTransfer);
const file = { name: 'readings.csv', uri: '', sizeBytes: 12 };
const upload = () =>
  backend.upload('importFile', { siteId: '1', query: {} }, file);
const download = () => backend.download('exportMyData', { query: {} }, 'é.csv');

test("a refused upload or download keeps the server's reason", async () => {
  const refusal = { code: 'bad_file', message: 'Line 3 has no date.' };
  const reply = { statusCode: 422, body: JSON.stringify(refusal) };
  nativeHalf.uploadFiles.mockResolvedValue(reply);
  nativeHalf.downloadFile.mockResolvedValue(reply);
  await expect(upload()).rejects.toMatchObject({ status: 422, ...refusal });
  await expect(download()).rejects.toMatchObject({ status: 422, ...refusal });
});

test('an upload that breaks off counts as no connection', async () => {
  nativeHalf.uploadFiles.mockRejectedValue(new Error('Broken pipe'));
  await expect(upload()).rejects.toBeInstanceOf(NetworkError);

  // iOS reports it as a reply without a status.
  nativeHalf.uploadFiles.mockResolvedValue({ statusCode: 0, body: '' });
  await expect(upload()).rejects.toBeInstanceOf(NetworkError);
});

test('a download lands among the caches, where the share sheet may read it', async () => {
  nativeHalf.downloadFile.mockResolvedValue({ statusCode: 200 });
  expect((await download()).uri).toBe('file:///caches/noonwatt/%C3%A9.csv');
});
