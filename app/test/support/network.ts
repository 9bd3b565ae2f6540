const realFetch = globalThis.fetch;

export function restoreNetwork() {
  globalThis.fetch = realFetch;
}
afterEach(restoreNetwork);

/** Answers each request whose URL contains `path` with `respond(init, sendToServer)`. */
export function interceptRequests(path: string, respond) {
  const nextFetch = globalThis.fetch;
  globalThis.fetch = async (url, init) =>
    url.includes(path) ? respond(init, () => nextFetch(url, init)) : nextFetch(url, init);
}

export function disconnectNetwork() {
  interceptRequests('/api/', () => Promise.reject(new Error('fetch failed: offline')));
}
