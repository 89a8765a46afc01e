/** Copies the file without resizing it. */
export function createFakeImageResizer(fileStorage) {
  return {
    resizeToJpeg: async uri =>
      fileStorage.addTemporaryFile('resized.jpg', fileStorage.readFile(uri))
        .uri,
  };
}
