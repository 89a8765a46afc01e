// PLACEHOLDER
export type PdfViewProps = object;
