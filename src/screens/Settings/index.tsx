import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {SpeedPicker} from 'components/controls/SpeedPicker';
import {Dialog} from 'components/layout/Dialog';
import {Header} from 'components/layout/Header';
import {Panel} from 'components/layout/Panel';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import {layoutStyles, useScreenClass} from 'theme';

import {version} from '../../../package.json';
import {AccountPanel} from './AccountPanel';
import {SharedTests} from './SharedTests';
import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScreen(): ReactElement {
  const {isTablet} = useScreenClass();
  const {
    account,
    playbackSpeed,
    shareList,
    dialog,
    changePlaybackSpeed,
    confirmStop,
    closeDialog,
  } = useSettingsViewModel();

  const panels = (
    <View style={layoutStyles.column}>
      <AccountPanel {...account} />
      <Panel style={styles.panel}>
        <View>
          <Text role="heading" variant="heading">
            {translate('settings.speed.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {translate('settings.speed.message')}
          </Text>
        </View>
        <SpeedPicker value={playbackSpeed} onChange={changePlaybackSpeed} />
      </Panel>
    </View>
  );
  const versionText = (
    <Text
      variant="caption"
      color="secondaryText"
      isCentered
      style={styles.version}>
      {translate('settings.version', {version})}
    </Text>
  );
  const listProps = {
    isSignedIn: account.email !== undefined,
    shareList,
    onStop: confirmStop,
  };

  return (
    <Screen>
      <Header title={translate('settings.title')} />
      {isTablet ? (
        <View style={styles.panes}>
          <ScrollView style={layoutStyles.fill}>
            {panels}
            {versionText}
          </ScrollView>
          <SharedTests {...listProps} />
        </View>
      ) : (
        <SharedTests {...listProps} header={panels} footer={versionText} />
      )}
      <Dialog content={dialog} onClose={closeDialog} />
    </Screen>
  );
}
