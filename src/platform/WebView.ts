// PLACEHOLDER
export type WebViewProps = object;
