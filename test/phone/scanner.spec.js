import {expect, test} from './support';

const hold = async (phone, seen, frames = 60) => {
  for (let frame = 0; frame < frames; frame++) {
    phone.system.camera.capture(seen);
    await phone.wait(33);
  }
};

const timesAsked = phone =>
  phone.calls('CameraFactory.requestCameraPermission').length;

test('a name held in the frame opens its card, and every frame is given back', async ({
  phone,
}) => {
  const {camera} = phone.system;
  await phone.tap('home-scan');
  expect(timesAsked(phone)).toBe(1);
  await hold(phone, '', 10);
  expect(phone.calls('Frame.dispose')).toHaveLength(10);
  await hold(phone, 'Old Thistleback');
  expect(phone.text()).toContain('Legendary Creature — Boar');
  expect(camera).toMatchObject({held: 0, running: false});
  await phone.back();
  expect(camera.running).toBe(true);
  expect(timesAsked(phone)).toBe(1);
});

test('a frame that cannot be read is given back, and the scanner says so', async ({
  phone,
}) => {
  await phone.tap('home-scan');
  await hold(phone, new Error('No native buffer'), 1);
  expect(phone.system.camera.held).toBe(0);
  expect(phone.text()).toContain('The camera couldn’t start');
});

test('the camera runs only while Scan is in front', async ({phone}) => {
  const {camera} = phone.system;
  await phone.tap('home-scan');
  await phone.setAppState('background');
  expect(camera.running).toBe(false);
  await phone.setAppState('active');
  expect(camera.running).toBe(true);
  await phone.back();
  expect(camera.running).toBe(false);
});

test('a refused camera starts once the system’s settings allow it', async ({
  phone,
}) => {
  const {camera} = phone.system;
  camera.answer = 'denied';
  await phone.tap('home-scan', 'scan-settings');
  expect(camera.running).toBe(false);
  const linking = {android: 'IntentAndroid', ios: 'LinkingManager'}[
    phone.launch.platform
  ];
  expect(phone.calls(`${linking}.openSettings`)).toHaveLength(1);

  await phone.setAppState('background');
  camera.permission = 'authorized';
  await phone.setAppState('active');
  expect(camera.running).toBe(true);
  expect(timesAsked(phone)).toBe(1);
});

test('a device with no camera is not asked for one', async ({phone}) => {
  phone.system.camera.present = false;
  await phone.tap('home-scan');
  expect(phone.text()).toContain('This device has no camera');
  expect(timesAsked(phone)).toBe(0);
});

test(
  'Android 8 is told that it cannot scan',
  {tag: '@android'},
  async ({phone}) => {
    phone.launch.androidApi = 27;
    await phone.relaunch();
    await phone.tap('home-scan');
    expect(phone.text()).toContain('Android 9');
    expect(timesAsked(phone)).toBe(0);
  },
);
