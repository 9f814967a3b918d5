export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
