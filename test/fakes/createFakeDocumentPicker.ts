/** Set `pickedFile` to what the user picks next. */
export function createFakeDocumentPicker() {
  const picker = {
    pickedFile: null,
    pickDocument: async () => picker.pickedFile,
  };
  return picker;
}
