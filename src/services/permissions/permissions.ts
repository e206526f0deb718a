export type PermissionKind = 'health' | 'location' | 'notifications';
/** 'undetermined': a request would show the system's prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(kind: PermissionKind): Promise<void>;
}
