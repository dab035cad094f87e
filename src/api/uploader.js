// Counted from the last progress event, so a slow connection can finish a large file.
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Posts `file` as the multipart field "file", and resolves to `{status, text}`. Rejects on a
 * network error, a timeout or an abort. Uses XMLHttpRequest, because `fetch` reports no progress.
 */
function postFile({ url, headers, file, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer;

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    }

    request.upload.onprogress = ({ loaded, total }) => {
      restartTimer();
      onProgress?.(total > 0 ? loaded / total : 0);
    };
    request.onloadend = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      if (request.status === 0) {
        reject(new Error('The upload ended without a response'));
      } else {
        resolve({ status: request.status, text: request.responseText });
      }
    };

    const form = new FormData();
    form.append('file', file.formPart);
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value)
    );
    signal?.addEventListener('abort', abortRequest);
    restartTimer();
    request.send(form);
  });
}

export default { postFile };
