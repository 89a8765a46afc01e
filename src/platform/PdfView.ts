/** The view fills its parent, and scrolls through the pages. */
export interface PdfViewProps {
  /** A local file. */
  uri: string;
  label: string;
  onError: () => void;
}
