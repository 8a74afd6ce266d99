import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {DiagramPanel} from 'components/arena/DiagramPanel';
import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {TestMenu} from 'components/controls/TestMenu';
import {Touchable} from 'components/controls/Touchable';
import {Header} from 'components/layout/Header';
import {Panel} from 'components/layout/Panel';
import {Screen} from 'components/layout/Screen';
import {StageIndicator} from 'components/layout/StageIndicator';
import {Text} from 'components/layout/Text';
import {TwoPane} from 'components/layout/TwoPane';
import {translate} from 'i18n';
import {formatTestSize} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {cardStyles, colors, layoutStyles, sizes, useScreenClass} from 'theme';

import {LinkRow} from './LinkRow';
import {StudyStages} from './StudyStages';
import {styles} from './styles';
import {useTestDetailViewModel} from './useTestDetailViewModel';

/** The header of a small phone truncates a longer name. */
const MAX_HEADER_NAME_LENGTH = 20;

const TILES = [
  {
    screenName: 'TestSketchboard',
    label: translate('tests.detail.sketchboard'),
    Icon: Pencil,
  },
  {
    screenName: 'WrittenView',
    label: translate('tests.detail.writtenView'),
    Icon: FileText,
  },
  {screenName: 'Share', label: translate('tests.detail.share'), Icon: Share},
] as const;

export function TestDetailScreen(
  props: ScreenProps<'TestDetail'>,
): ReactElement {
  const {isTablet} = useScreenClass();
  const {
    test,
    drawnSteps,
    lengthM,
    mainAction,
    menuProps,
    openMenu,
    openScreen,
  } = useTestDetailViewModel(props);

  const overview = (
    <DiagramPanel test={test} drawnSteps={drawnSteps} fillsParent={isTablet}>
      {test.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="strong" isCentered>
          {test.name}
        </Text>
      )}
      <Text variant="caption" color="secondaryText" isCentered>
        {formatTestSize(test.arenaSize, test.steps.length)}
        {lengthM > 0 && ` · ${translate('tests.detail.length', {lengthM})}`}
      </Text>
      <View style={styles.stageIndicator}>
        <StageIndicator stage={test.stage} />
      </View>
    </DiagramPanel>
  );
  const actions = (
    <>
      <ScrollView contentContainerStyle={layoutStyles.column}>
        {!isTablet && overview}
        {drawnSteps.length > 0 && (
          <Panel style={styles.drawingPanel}>
            <LinkRow
              title={translate('tests.unfinishedDrawing')}
              caption={translate('tests.detail.unsavedSteps', {
                count: drawnSteps.length,
              })}
              icon={PenLine}
              iconColor="highlight"
              onPress={() => openScreen('TestSketchboard')}
            />
          </Panel>
        )}
        <View style={layoutStyles.wrappingRow}>
          {TILES.map(({screenName, label, Icon}) => (
            <Touchable
              key={screenName}
              aria-label={label}
              onPress={() => openScreen(screenName)}
              style={[cardStyles.card, styles.tile]}>
              <Icon size={sizes.icon} color={colors.highlight} />
              <Text variant="label" isCentered style={styles.tileLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
        <StudyStages test={test} onOpen={openScreen} />
        {test.notes !== undefined && (
          <Panel style={styles.section}>
            <Text role="heading" variant="heading">
              {translate('tests.detail.notes')}
            </Text>
            <Text>{test.notes}</Text>
          </Panel>
        )}
      </ScrollView>
      <Button variant="gradient" {...mainAction} />
    </>
  );

  return (
    <Screen>
      <Header
        title={test.name}
        action={
          <IconButton
            label={translate('tests.detail.options')}
            icon={EllipsisVertical}
            onPress={openMenu}
          />
        }
      />
      {isTablet ? <TwoPane side={actions}>{overview}</TwoPane> : actions}
      <TestMenu {...menuProps} />
    </Screen>
  );
}
