import { useEffect, useState } from 'react';
import { useServices } from '../components/contexts/ServicesContext';
import { useForeground } from './useConnection';

/** Returns the camera permission's `status`, undefined until it has been read, and `requestAccess`. */
export function useCameraPermission() {
  const { cameraPermission } = useServices();
  const isForeground = useForeground();
  const [status, setStatus] = useState();

  // The member may have changed the permission in the system settings while the app was in the background.
  useEffect(() => {
    if (isForeground) cameraPermission.getStatus().then(setStatus);
  }, [cameraPermission, isForeground]);

  return { status, requestAccess: async () => setStatus(await cameraPermission.requestAccess()) };
}
