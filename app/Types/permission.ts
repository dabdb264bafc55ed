interface PermissionState {
  granted: boolean;
  canAskAgain: boolean;
}

export interface Permission {
  check: () => Promise<PermissionState>;
  /** Shows the system's prompt, where the system still allows one. */
  ask: () => Promise<PermissionState>;
}
