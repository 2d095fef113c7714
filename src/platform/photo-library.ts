/** Both functions resolve to a temporary URI for `PhotoStore.savePhoto`, or to `null` when there is none. */
export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. */
  pickPhoto: () => Promise<string | null>;
  /** Returns, once, the selection of a picker during which Android restarted the app. */
  recoverPickedPhoto: () => Promise<string | null>;
}
