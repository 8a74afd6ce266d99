import {z} from 'zod';

import {GROUPINGS} from 'domain/drawing/drawing';
import {PLAYBACK_SPEEDS} from 'domain/playback/types';
import {QUIZ_MODES} from 'domain/study/types';

import {parseRecord} from './recordFormat';
import type {RecordStore} from './RecordStore';

/** A missing or invalid setting takes the value in `catch`. */
const settingsSchema = z.object({
  playbackSpeed: z.literal(PLAYBACK_SPEEDS).catch(1),
  grouping: z.enum(GROUPINGS).catch('corners'),
  snapsToFigures: z.boolean().catch(false),
  showsDrawingCue: z.boolean().catch(true),
  showsTextCue: z.boolean().catch(true),
  quizMode: z.enum(QUIZ_MODES).catch('tap'),
});

const settingRecordSchema = z.object({value: z.unknown()});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Each setting has its own key, so that changing one never overwrites another that could not be read. */
function getSettingKey(name: string): string {
  return `setting:${name}`;
}

export async function readSettings(
  recordStore: RecordStore,
): Promise<Settings> {
  const names = Object.keys(DEFAULT_SETTINGS);
  const values = (await recordStore.read(names.map(getSettingKey))).map(
    json => parseRecord(json, settingRecordSchema).value?.value,
  );
  return settingsSchema.parse(
    Object.fromEntries(names.map((name, index) => [name, values[index]])),
  );
}

export function writeSettings(
  recordStore: RecordStore,
  settings: Partial<Settings>,
): Promise<void> {
  return recordStore.write(
    Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [
        getSettingKey(name),
        {value},
      ]),
    ),
  );
}
