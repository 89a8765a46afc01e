export function createFakeShareSheet() {
  const sharedContents = [];
  return {
    sharedContents,
    async shareContent(content) {
      sharedContents.push(content);
    },
  };
}
