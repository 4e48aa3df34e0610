import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const nodeFetch = fetch;

class UploadRequest {
  upload: { onprogress?(event: { loaded: number }): void } = {};
  onload?: () => void;
  onerror?: () => void;
  status = 0;
  responseText = '';
  private address = '';
  private method = '';
  private headers = new Headers();

  open(method: string, address: string) {
    Object.assign(this, { method, address });
  }

  setRequestHeader(name: string, value: string) {
    this.headers.set(name, value);
  }

  send(body: Blob) {
    nodeFetch(this.address, {
      method: this.method,
      headers: this.headers,
      body,
    })
      .then(async response => {
        this.upload.onprogress?.({ loaded: body.size });
        this.status = response.status;
        this.responseText = await response.text();
      })
      .then(this.onload, this.onerror);
  }
}

// What React Native has and Node lacks: XMLHttpRequest, and a fetch that reads files.
Object.assign(globalThis, {
  XMLHttpRequest: UploadRequest,
  fetch: async (address: string, options?: RequestInit) =>
    address.startsWith('file:')
      ? new Response(await readFile(fileURLToPath(address)))
      : nodeFetch(address, options),
});
