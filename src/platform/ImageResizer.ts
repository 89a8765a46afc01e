export interface ImageResizer {
  /** Returns the URI of a temporary JPEG whose longer side is at most `maxPixels`. */
  resizeToJpeg(uri: string, maxPixels: number): Promise<string>;
}
