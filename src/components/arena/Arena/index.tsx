import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ArenaSize} from 'domain/arena/arenaLayout';

import {ArenaFrame} from './ArenaFrame';
import {ArenaGround} from './ArenaGround';
import {ViewportContext} from './viewportContext';

interface Props {
  arenaSize: ArenaSize;
  /** For an arena whose letters a `MarkerPicker` draws. */
  hidesLetters?: boolean;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  /** Layers, from the bottom up. */
  children?: ReactNode;
}

/** The arena to scale. `ArenaCanvas` is the one that zooms and takes strokes. */
export function Arena({
  arenaSize,
  hidesLetters,
  style,
  children,
}: Props): ReactElement {
  return (
    <ArenaFrame arenaSize={arenaSize} style={style}>
      {viewport => (
        <ViewportContext value={viewport}>
          <ArenaGround hidesLetters={hidesLetters} />
          {children}
        </ViewportContext>
      )}
    </ArenaFrame>
  );
}
