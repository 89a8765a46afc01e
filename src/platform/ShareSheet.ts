export interface ShareContent {
  message?: string;
  file?: {uri: string; mime: string; fileName: string};
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  shareContent(content: ShareContent): Promise<void>;
}
