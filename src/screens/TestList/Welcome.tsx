import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {ArenaThumbnail} from 'components/arena/ArenaThumbnail';
import {Carriage} from 'components/arena/Carriage';
import {Text} from 'components/layout/Text';
import {mergeLines} from 'domain/path/mergeLines';
import {buildTimeline} from 'domain/playback/buildTimeline';
import {resolveParts} from 'domain/steps/resolveParts';
import {translate} from 'i18n';
import {sizes, useScreenClass} from 'theme';

import {styles} from './styles';

const ILLUSTRATION_TIME_S = 65;
const ILLUSTRATION_PARTS = resolveParts(
  [
    {
      kind: 'travel',
      markers: ['A', 'X', 'C', 'M'],
      chosenGait: 'collectedTrot',
    },
    {kind: 'travel', markers: ['M', 'B'], chosenGait: 'workingTrot'},
    {
      kind: 'travel',
      markers: ['B'],
      figure: {kind: 'circle', direction: 'right', diameterM: 30},
    },
  ],
  'large',
);
const ILLUSTRATION_TIMELINE = buildTimeline(ILLUSTRATION_PARTS);

/** The list's empty state. */
export function Welcome(): ReactElement {
  const timeS = useSharedValue(ILLUSTRATION_TIME_S);
  const {isShort} = useScreenClass();
  return (
    <ScrollView contentContainerStyle={styles.welcome}>
      <ArenaThumbnail
        arenaSize="large"
        lines={mergeLines(ILLUSTRATION_PARTS)}
        width={sizes.thumbnailWidth[isShort ? 'shortWelcome' : 'welcome']}>
        <Carriage timeline={ILLUSTRATION_TIMELINE} timeS={timeS} />
      </ArenaThumbnail>
      <Text role="heading" variant="title" style={styles.welcomeTitle}>
        {translate('tests.list.emptyTitle')}
      </Text>
      <Text color="secondaryText" isCentered style={styles.welcomeMessage}>
        {translate('tests.list.emptyMessage')}
      </Text>
    </ScrollView>
  );
}
