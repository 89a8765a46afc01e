// PLACEHOLDER
export type ZipArchiver = object;
