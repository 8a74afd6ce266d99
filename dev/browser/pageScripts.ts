// Functions for `page.evaluate`. They run in the page and can refer to nothing outside themselves.

/** Writes to the database of the `keyValueStore` stand-in. */
export function writeToIndexedDb(
  entries: [string, string][],
): Promise<unknown> {
  return new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      entries.forEach(([key, value]) =>
        transaction.objectStore('keyval').put(value, key),
      );
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}

/** Until the next lift, the clock shows the timestamp of the latest touch event. */
export function setClockFromTouches(): void {
  const getRealTime = Date.now;
  const controller = new AbortController();
  const options = {capture: true, signal: controller.signal};
  for (const type of ['pointerdown', 'pointermove']) {
    addEventListener(
      type,
      event =>
        (Date.now = () => Math.round(performance.timeOrigin + event.timeStamp)),
      options,
    );
  }
  addEventListener(
    'touchend',
    () => {
      Date.now = getRealTime;
      controller.abort();
    },
    options,
  );
}

/** Resolves to the JSON at the first key that ends with `keySuffix`, after earlier writes have finished. */
export function readFromIndexedDb(
  keySuffix: string,
): Promise<string | undefined> {
  return new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onsuccess = () => {
      const store = request.result.transaction('keyval').objectStore('keyval');
      const keys = store.getAllKeys();
      const values = store.getAll();
      values.onsuccess = () =>
        resolve(
          values.result[
            keys.result.findIndex(key => String(key).endsWith(keySuffix))
          ],
        );
    };
  });
}

/** A layout change or an animated style takes up to three frames to reach the page. */
export function waitForFrames(): Promise<unknown> {
  return new Promise(resolve =>
    requestAnimationFrame(() =>
      requestAnimationFrame(() => requestAnimationFrame(resolve)),
    ),
  );
}

/** Returns whether the previous call had the same `element`. */
export function recordTapTarget(element: Element): boolean {
  const state = window as {tapTarget?: Element};
  const isSameElement = state.tapTarget === element;
  state.tapTarget = element;
  return isSameElement;
}

/** Makes every later write of the `keyValueStore` stand-in fail. */
export function failStorageWrites(): void {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('Storage is full', 'QuotaExceededError');
  };
}
