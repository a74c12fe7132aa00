import {useQuery} from '@tanstack/react-query';
import type {UseQueryResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStores} from '../../state/hooks';
import type {Camera, CameraAccess} from '../../types/camera';

/** Asks once, and checks again each time the screen comes back to the front. */
export const useCameraAccess = (
  inFront: boolean,
): UseQueryResult<{camera: Camera; access: CameraAccess}> => {
  const {device} = useStores();
  const asked = useRef(false);
  const queryFn = async () => {
    const camera = await device.loadCamera();
    let access = await camera.access();
    if (access === 'unasked' && !asked.current) {
      asked.current = true;
      await camera.ask();
      access = await camera.access();
    }
    return {camera, access};
  };
  return useQuery({queryKey: ['camera'], queryFn, enabled: inFront});
};
