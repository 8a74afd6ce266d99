import type {ReactElement, ReactNode} from 'react';

import {Arena} from 'components/arena/Arena';
import {Panel} from 'components/layout/Panel';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {layoutStyles, useScreenClass} from 'theme';

import {styles} from './styles';

interface Props {
  arenaSize: ArenaSize;
  arenaLayers?: ReactNode;
  /** Shown above the arena. */
  children: ReactNode;
}

/** The main panel of the start and score views. It scrolls with the page on a phone and fills a pane on a tablet. */
export function Overview({
  arenaSize,
  arenaLayers,
  children,
}: Props): ReactElement {
  const {isTablet, isShort} = useScreenClass();
  return (
    <Panel style={[styles.overview, isTablet && layoutStyles.fill]}>
      {children}
      {(isTablet || !isShort) && (
        <Arena
          arenaSize={arenaSize}
          style={isTablet ? layoutStyles.fill : layoutStyles.landscapeArena}>
          {arenaLayers}
        </Arena>
      )}
    </Panel>
  );
}
