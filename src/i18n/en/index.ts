import {account} from './account';
import {arena} from './arena';
import {common} from './common';
import {editor} from './editor';
import {movement} from './movement';
import {settings} from './settings';
import {sharing} from './sharing';
import {sketchboard} from './sketchboard';
import {split} from './split';
import {steps} from './steps';
import {storage} from './storage';
import {study} from './study';
import {tests} from './tests';

export const en = {
  account,
  arena,
  common,
  editor,
  movement,
  settings,
  sharing,
  sketchboard,
  split,
  steps,
  storage,
  study,
  tests,
};
