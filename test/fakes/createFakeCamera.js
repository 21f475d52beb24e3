/** `permissionStatus` is 'granted', 'undetermined', 'denied' or 'noCamera'. */
export function createFakeCamera(permissionStatus = 'granted') {
  return { getPermissionStatus: () => permissionStatus };
}
