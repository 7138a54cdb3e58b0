import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import type { CameraPermission } from '../device/deviceAdapters';
import { useDependencies } from './useDependencies';

const PERMISSION_QUERY_KEY = ['cameraPermission'];

interface CameraPermissionState {
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Asks once on mount, and reads the permission again on a return from the phone's settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useDependencies().deviceAdapters;
  const queryClient = useQueryClient();
  const hasRequested = useRef(false);
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => camera.getPermission(),
    networkMode: 'always',
    meta: { persistence: 'none' },
  });

  const requestPermission = useCallback(async () => {
    hasRequested.current = true;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await camera.requestPermission());
  }, [camera, queryClient]);

  useEffect(() => {
    if (permission === 'requestable' && !hasRequested.current) void requestPermission();
  }, [permission, requestPermission]);

  return { permission, requestPermission };
}
