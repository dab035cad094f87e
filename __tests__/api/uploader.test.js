import uploader from '../../src/api/uploader';

const OPTIONS = { url: '/media', headers: {}, file: { formPart: 'content' } };
const originalRequestClass = global.XMLHttpRequest;

let request;

class FakeRequest {
  status = 0;
  upload = {};
  open = jest.fn();
  send = jest.fn();
  setRequestHeader = jest.fn();

  constructor() {
    request = this;
  }

  abort() {
    this.onloadend();
  }

  respond(status, responseText) {
    Object.assign(this, { status, responseText });
    this.onloadend();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  global.XMLHttpRequest = FakeRequest;
});

afterEach(() => {
  jest.useRealTimers();
  global.XMLHttpRequest = originalRequestClass;
});

test('resolves to the response, also for an error status', async () => {
  const result = uploader.postFile(OPTIONS);

  request.respond(415, '{}');

  expect(await result).toEqual({ status: 415, text: '{}' });
});

test('reports progress as a fraction', () => {
  const onProgress = jest.fn();
  uploader.postFile({ ...OPTIONS, onProgress });

  request.upload.onprogress({ loaded: 25, total: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const result = uploader.postFile({ ...OPTIONS, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('without a response');
});

test('rejects after a minute without progress', async () => {
  const result = uploader.postFile(OPTIONS);

  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('without a response');
});

test('continues past a minute while it makes progress', async () => {
  const result = uploader.postFile(OPTIONS);

  jest.advanceTimersByTime(50_000);
  request.upload.onprogress({ loaded: 1, total: 2 });
  jest.advanceTimersByTime(50_000);
  request.respond(201, '{}');

  expect((await result).status).toBe(201);
});
