import type { JobProgress, Spec } from 'silence-engine';

export type {
  GalleryItem,
  JobProgress,
  LoudnessRequest,
  RenderRequest,
  RenderResult,
  VideoProbe,
} from 'silence-engine';

export interface Subscription {
  remove(): void;
}

/** The native module's methods, which its codegen spec documents. */
export interface SilenceEngine extends Omit<
  Spec,
  'getConstants' | 'onProgress'
> {
  onProgress(listener: (event: JobProgress) => void): Subscription;
}
