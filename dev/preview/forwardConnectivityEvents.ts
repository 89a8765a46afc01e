/** NetInfo's web build listens only to `navigator.connection`, which can fire before `navigator.onLine` changes. */
export function forwardConnectivityEvents(): void {
  const {connection} = navigator as {connection?: EventTarget};
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () =>
      connection?.dispatchEvent(new Event('change')),
    );
  }
}
