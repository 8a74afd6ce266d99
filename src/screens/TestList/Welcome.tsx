import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {ArenaThumbnail} from 'components/arena/ArenaThumbnail';
import {Carriage} from 'components/arena/Carriage';
import {Text} from 'components/layout/Text';
import {buildMarkerPath} from 'domain/path/buildMarkerPath';
import {mergeLines} from 'domain/path/mergeLines';
import type {Line} from 'domain/path/types';
import {buildTimeline} from 'domain/playback/buildTimeline';
import {translate} from 'i18n';
import {strokeColors} from 'theme';

import {styles} from './styles';

const ILLUSTRATION_WIDTH = 112;
const ILLUSTRATION_TIME_S = 65;
const ILLUSTRATION_LINES: Line[] = [
  {
    points: buildMarkerPath(['A', 'X', 'C', 'M'], 'large'),
    color: strokeColors.blue,
    dash: 'solid',
  },
  {
    points: buildMarkerPath(['M', 'B'], 'large'),
    color: strokeColors.green,
    dash: 'solid',
  },
  {
    points: buildMarkerPath(['B'], 'large', {
      kind: 'circle',
      direction: 'right',
      diameterM: 30,
    }),
    color: strokeColors.red,
    dash: 'solid',
  },
];

/** The list's empty state. */
export function Welcome(): ReactElement {
  const timeS = useSharedValue(ILLUSTRATION_TIME_S);
  const timeline = buildTimeline(ILLUSTRATION_LINES);
  return (
    <ScrollView contentContainerStyle={styles.welcome}>
      <ArenaThumbnail
        arenaSize="large"
        lines={mergeLines(ILLUSTRATION_LINES)}
        width={ILLUSTRATION_WIDTH}>
        {timeline && <Carriage timeline={timeline} timeS={timeS} />}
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
