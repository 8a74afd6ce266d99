import type {ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import {Text} from 'components/layout/Text';
import type {TestDetails} from 'domain/dressageTest/types';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {formatArena} from 'i18n/format';
import {useScreenClass} from 'theme';

import {StepRow} from './StepRow';
import {styles} from './styles';

/** The screen's header and margins, and the page's heading. */
const MIN_HEADER_HEIGHT = 164;
const MIN_ROW_HEIGHTS = {phone: 67, tablet: 47};

interface Props {
  test: TestDetails;
  steps: ResolvedStep[];
}

export function Page({test, steps}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const visibleRowCount = Math.ceil(
    (useWindowDimensions().height - MIN_HEADER_HEIGHT) /
      MIN_ROW_HEIGHTS[isTablet ? 'tablet' : 'phone'],
  );

  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" color="pageText">
        {test.name}
      </Text>
      <Text color="arenaLetter">{formatArena(test.arenaSize)}</Text>
      {test.notes !== undefined && (
        <Text color="pageText" style={styles.testNotes}>
          {test.notes}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.page}>
      <FlatList
        data={steps}
        initialNumToRender={visibleRowCount}
        indicatorStyle="black"
        ListHeaderComponent={heading}
        contentContainerStyle={
          isTablet ? styles.tabletMargins : styles.phoneMargins
        }
        renderItem={({item, index}) => (
          <StepRow step={item} number={index + 1} hasGaitColumn={isTablet} />
        )}
      />
    </View>
  );
}
