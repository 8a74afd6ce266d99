import type {ReactElement, ReactNode} from 'react';

import {Panel} from 'components/layout/Panel';
import {TwoPane} from 'components/layout/TwoPane';
import {useScreenClass} from 'theme';

interface Props {
  arena: ReactNode;
  children: ReactNode;
}

/** Shows the controls in `children` under `arena`, or beside it on a tablet. */
export function CorrectionLayout({arena, children}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const panel = <Panel>{children}</Panel>;
  return (
    <TwoPane side={isTablet && panel}>
      {arena}
      {!isTablet && panel}
    </TwoPane>
  );
}
