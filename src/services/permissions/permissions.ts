export type PermissionKind = 'health' | 'location' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(kind: PermissionKind): Promise<void>;
}
