/** The frame over the title line: centred, its width a percentage of the viewfinder's. */
export const SCAN_FRAME = {width: 84, aspectRatio: 4} as const;
