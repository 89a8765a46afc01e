/** The view fills its parent. A link with `target="_blank"` opens outside the app. */
export interface WebViewProps {
  url: string;
  label: string;
  onLoad: () => void;
  /** Reports a network failure or a status from 500 up. `onLoad` can follow it. */
  onError: () => void;
}
