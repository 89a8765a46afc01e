export function createFakeFileInbox() {
  const files = [];
  const listeners = new Set();
  return {
    takeFiles: async () => files.splice(0),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    receiveFiles(...newFiles) {
      files.push(...newFiles);
      for (const listener of listeners) listener();
    },
  };
}
