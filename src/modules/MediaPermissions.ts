/** The permission that saving to the gallery needs, where the OS has one. */
export interface MediaPermissions {
  /** Never prompts. Limited Photos access counts as granted. */
  hasAccess(): Promise<boolean>;
  /** Prompts if the OS still allows it, and resolves with the outcome. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
