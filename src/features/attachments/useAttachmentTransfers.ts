// PLACEHOLDER
export function useAttachmentTransfers(): void {}
