import type {MakeHost} from './hostObject';

type Permission = 'not-determined' | 'authorized' | 'denied';

const subscription = () => ({remove() {}});

/** The Nitro objects behind vision-camera and ocr-plus. */
export class Camera {
  permission: Permission = 'not-determined';
  /** What the user says when asked. */
  answer: Permission = 'authorized';
  present = true;
  running = false;
  /** Frames and buffers that the app has not given back. A real camera stalls on these. */
  held = 0;
  private inView = '';
  private onFrame?: (frame: object) => void;

  constructor(private host: MakeHost) {}

  private factory(): object {
    const {host} = this;
    const device = host('CameraDevice', {position: 'back'});
    const permission = () => this.permission;
    return {
      get cameraPermissionStatus() {
        return permission();
      },
      requestCameraPermission: async () =>
        (this.permission = this.answer) === 'authorized',
      createDeviceFactory: async () => ({
        cameraDevices: this.present ? [device] : [],
        getDefaultCamera: () => (this.present ? device : undefined),
        addOnCameraDevicesChangedListener: subscription,
      }),
      createCameraSession: async () =>
        host('CameraSession', {
          configure: async () => [host('CameraController')],
          start: async () => (this.running = true),
          stop: async () => (this.running = false),
          addOnErrorListener: subscription,
        }),
      createOrientationManager: () =>
        host('OrientationManager', {currentOrientation: 'up'}),
      createPreviewOutput: () => host('PreviewOutput'),
      createFrameOutput: () =>
        host('FrameOutput', {
          thread: host('NativeThread', {id: 'frames'}),
          setOnFrameCallback: (onFrame: Camera['onFrame']) => {
            this.onFrame = onFrame;
          },
        }),
    };
  }

  nitroProxy(): object {
    const objects: Record<string, object> = {
      CameraFactory: this.factory(),
      TextRecognizer: {
        scanFrame: () => ({resultText: this.inView, blocks: []}),
      },
    };
    return {
      createHybridObject: (name: string) => this.host(name, objects[name]),
      box: (boxed: object) => this.host('Box', {unbox: () => boxed}),
    };
  }

  /** Delivers a frame in which the recogniser reads this text, or whose buffer throws this error. */
  capture(seen: string | Error): void {
    if (!this.running) {
      return;
    }
    const giveBack = () => this.held--;
    this.held++;
    this.onFrame?.(
      this.host('Frame', {
        width: 1280,
        height: 720,
        orientation: 'right',
        dispose: giveBack,
        getNativeBuffer: () => {
          if (seen instanceof Error) {
            throw seen;
          }
          this.inView = seen;
          this.held++;
          return {pointer: 1n, release: giveBack};
        },
      }),
    );
  }
}
