import type {ReactElement} from 'react';

import {DiagramPanel} from 'components/arena/DiagramPanel';
import {Text} from 'components/layout/Text';
import type {TestContent} from 'domain/dressageTest/createTest';
import {formatTestSize} from 'i18n/format';

interface Props {
  test: TestContent;
  fillsParent?: boolean;
}

/** The diagram, name, arena and step count of a test that is being shared or imported. */
export function TestPreview({test, fillsParent}: Props): ReactElement {
  return (
    <DiagramPanel test={test} fillsParent={fillsParent}>
      <Text variant="heading" isCentered>
        {test.name}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {formatTestSize(test.arenaSize, test.steps.length)}
      </Text>
    </DiagramPanel>
  );
}
