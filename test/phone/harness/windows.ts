export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The app's window in points, and the system bars that lie over its top and bottom. */
export interface AppWindow {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export const PIXEL_RATIO = 3;

export const WINDOWS = {
  small: {width: 320, height: 568, top: 24, bottom: 48},
  compact: {width: 360, height: 740, top: 24, bottom: 48},
  usual: {width: 390, height: 844, top: 47, bottom: 34},
  tablet: {width: 820, height: 1180, top: 24, bottom: 20},
  split: {width: 360, height: 365, top: 24, bottom: 0},
} satisfies Record<string, AppWindow>;

export const dimensionsOf = ({width, height}: AppWindow): object => {
  const size = {width, height, scale: PIXEL_RATIO, fontScale: 1};
  return {window: size, screen: size};
};

export const safeAreaOf = ({
  width,
  height,
  top,
  bottom,
}: AppWindow): object => ({
  frame: {x: 0, y: 0, width, height},
  insets: {top, bottom, left: 0, right: 0},
});
