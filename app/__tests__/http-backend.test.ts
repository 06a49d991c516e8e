import { NetworkError } from '../src/domain';
import { createHttpBackend } from '../src/infrastructure/backend.service';

const fetch = jest.spyOn(globalThis, 'fetch');
const transfer = { upload: jest.fn(), download: jest.fn() };
const backend = createHttpBackend('https://api.example.com/', transfer);

const answer = (status: number, body = '') =>
  fetch.mockResolvedValue({ status, text: async () => body });

test('a call carries its ids, its query and the token', async () => {
  answer(200, '{"name":"Leeds"}');
  backend.setToken('secret');
  const place = await backend.calls.findPostcode({
    query: { country: 'GB', postcode: 'LS1 &4' },
  });
  expect(place).toEqual({ name: 'Leeds' });
  expect(fetch).toHaveBeenLastCalledWith(
    'https://api.example.com/v1/postcodes?country=GB&postcode=LS1%20%264',
    expect.objectContaining({
      method: 'GET',
      headers: { Authorization: 'Bearer secret' },
    }),
  );
});

test("a refusal keeps the server's code and words, in a download too", async () => {
  const refusal = { code: 'owners_only', message: 'Not for members.' };
  answer(403, JSON.stringify(refusal));
  transfer.download.mockResolvedValue({
    status: 403,
    body: JSON.stringify(refusal),
  });
  await expect(backend.calls.deleteSite({ siteId: '1' })).rejects.toMatchObject(
    { status: 403, ...refusal },
  );
  await expect(
    backend.download('exportMyData', { query: {} }, 'a.csv'),
  ).rejects.toMatchObject(refusal);
});

test.each([
  ['a Wi-Fi sign-in page', 200],
  ["a proxy's error page", 502],
  ["a proxy's own 401", 401],
])('%s counts as no connection', async (_, status) => {
  answer(status, '<html></html>');
  await expect(backend.calls.getMe()).rejects.toBeInstanceOf(NetworkError);
});

test('a call that gets no answer is given up', async () => {
  fetch.mockImplementation(
    (_, { signal }) =>
      new Promise((_answer, fail) => signal.addEventListener('abort', fail)),
  );
  const outcome = backend.calls.getMe().catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBeInstanceOf(NetworkError);
});
