import type {ComponentType} from 'react';

export type CameraAccess =
  'granted' | 'denied' | 'unasked' | 'absent' | 'unsupported';

export interface ViewfinderProps {
  /** Called for every frame with the latest text in the scan frame, so it repeats itself. */
  onText: (text: string) => void;
  onError: () => void;
}

export interface Camera {
  access(): Promise<CameraAccess>;
  ask(): Promise<unknown>;
  openSettings(): void;
  /** Fills its parent. The camera runs for as long as this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
