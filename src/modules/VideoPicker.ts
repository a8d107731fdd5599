export type PickedVideo =
  /** The user's original, which the app only reads. */
  | { kind: 'original'; fileName: string; uri: string }
  /** A temporary copy, which the caller must move or delete. */
  | { kind: 'copy'; fileName: string; path: string };

export interface VideoPicker {
  /**
   * Resolves with null if the user dismisses the picker. Rejects with
   * `PERMISSION_DENIED`, `NO_SPACE` or `IMPORT_FAILED`.
   */
  pickVideo(): Promise<PickedVideo | null>;
}
