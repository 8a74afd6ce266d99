import type {Settings} from 'repositories/settingsRepository';

export const CUE_NAMES = ['showsDrawingCue', 'showsTextCue'] as const;
export type CueName = (typeof CUE_NAMES)[number];
export type Cues = Pick<Settings, CueName>;
