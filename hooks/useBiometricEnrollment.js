import { useDevice } from '@/context/DeviceContext';
import { useAsyncResult } from './useAsyncResult';

/** Returns true once the device is known to have a fingerprint or face enrolled. */
export function useBiometricEnrollment() {
  return useAsyncResult(useDevice().biometrics.isEnrolled).value === true;
}
