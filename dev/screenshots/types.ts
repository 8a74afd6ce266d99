import type {Page} from 'playwright-core';

import type {Size} from 'domain/arena/viewport.worklet';
import type {DressageTest} from 'domain/dressageTest/types';

import type {PreviewPage, PreviewPageOptions} from '../browser/PreviewPage';

export interface SceneContext {
  /** The large sample test. In the enlarged variant its name, texts and notes have their maximum length. */
  test: DressageTest;
  /** Opens a new device at the current screen size. Later captures show it. */
  openPreview(options?: PreviewPageOptions): Promise<PreviewPage>;
  captureScreen(name: string): Promise<void>;
  /** Captures the screen at the height that a keyboard leaves. */
  captureWithKeyboard(name: string): Promise<void>;
}

export type Scene = (context: SceneContext) => Promise<void>;

export interface Variant {
  name: string;
  size: Size;
  /** Text at 130%, and every text at its maximum length. */
  isEnlarged: boolean;
}

/** Receives each screen that a scene captures. `captureName` has the form `phone/quiz-start`. */
export type CaptureHandler = (page: Page, captureName: string) => Promise<void>;
