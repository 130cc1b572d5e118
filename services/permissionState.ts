export type PermissionState =
  | 'granted'
  /** Not granted, and a request shows the system prompt. */
  | 'requestable'
  /** Only the system settings can grant it. */
  | 'denied'
  /** This build or device lacks the capability. */
  | 'unavailable';

interface PermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

/** Converts the permission response of an Expo module. Never rejects. */
export async function resolvePermissionState(
  getResponse: () => Promise<PermissionResponse>,
): Promise<PermissionState> {
  try {
    // No single field suffices for notifications on Android 13 and later: `status` is `denied`
    // before the first request, and `granted` can be true while notifications are switched off.
    const { status, granted, canAskAgain } = await getResponse();
    if (granted) return status === 'granted' ? 'granted' : 'denied';
    return canAskAgain ? 'requestable' : 'denied';
  } catch {
    // A module throws where its native side is missing, as the calendar's is in Expo Go.
    return 'unavailable';
  }
}
