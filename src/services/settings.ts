import * as v from 'valibot';
import {FORMATS} from '../game/types';

export const SettingsSchema = v.object({
  defaultFormat: v.picklist(FORMATS),
  keepAwake: v.boolean(),
  haptics: v.boolean(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultFormat: 'commander',
  keepAwake: true,
  haptics: true,
};
