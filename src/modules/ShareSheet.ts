export interface ShareSheet {
  /** Takes a URI from `prepareShareUri`. Dismissal is not an error. */
  shareVideo(uri: string): Promise<void>;
}
