/** Set `cameraResult` or `pickedFiles` to what the user does next. */
export function createFakeImagePicker() {
  const picker = {
    cameraResult: {status: 'cancelled'},
    pickedFiles: [],
    takePhoto: async () => picker.cameraResult,
    pickOriginalImages: maxCount => picker.pickImages(maxCount),
    pickImages: async maxCount => picker.pickedFiles.slice(0, maxCount),
  };
  return picker;
}
