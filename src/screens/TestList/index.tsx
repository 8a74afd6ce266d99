import Download from 'lucide-react-native/icons/download';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {Button} from 'components/controls/Button';
import {IconButton} from 'components/controls/IconButton';
import {TestMenu} from 'components/controls/TestMenu';
import {TextField} from 'components/controls/TextField';
import {EmptyState} from 'components/layout/EmptyState';
import {ErrorText} from 'components/layout/ErrorText';
import {LoadingState} from 'components/layout/LoadingState';
import {Screen} from 'components/layout/Screen';
import {Text} from 'components/layout/Text';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {cardStyles, layoutStyles} from 'theme';

import {DamagedTestsNotice} from './DamagedTestsNotice';
import {styles} from './styles';
import {TestGrid} from './TestGrid';
import {useTestListViewModel} from './useTestListViewModel';
import {Welcome} from './Welcome';

export function TestListScreen(props: ScreenProps<'TestList'>): ReactElement {
  const {navigate} = props.navigation;
  const viewModel = useTestListViewModel(props);
  const {status, query, setQuery, damagedTestCount, newerTestCount} = viewModel;

  return (
    <Screen>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="display" style={styles.title}>
          {translate('common.appName')}
        </Text>
        <IconButton
          label={translate('tests.list.settings')}
          icon={Settings}
          onPress={() => navigate('Settings')}
        />
      </View>
      {(status === 'ready' || status === 'noMatch') && (
        <TextField
          label={translate('tests.list.search')}
          isLabelInline
          icon={Search}
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
          accessory={
            query !== '' && (
              <IconButton
                label={translate('tests.list.clearSearch')}
                icon={X}
                onPress={() => setQuery('')}
              />
            )
          }
        />
      )}
      {damagedTestCount > 0 && (
        <DamagedTestsNotice
          count={damagedTestCount}
          onDelete={viewModel.deleteDamagedTests}
        />
      )}
      {newerTestCount > 0 && (
        <View style={cardStyles.card}>
          <ErrorText
            message={translate('storage.listNotice.newerVersion', {
              count: newerTestCount,
            })}
          />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        {status === 'loading' && <LoadingState />}
        {status === 'empty' && <Welcome />}
        {status === 'ready' && (
          <TestGrid
            tests={viewModel.matchingTests}
            query={query}
            onOpen={viewModel.openTest}
            onOpenMenu={viewModel.openMenu}
          />
        )}
        {status === 'noMatch' && (
          <View style={styles.noMatch}>
            <Text role="heading" variant="heading" isCentered>
              {translate('tests.list.noMatchTitle')}
            </Text>
            <Text color="secondaryText" isCentered>
              {translate('tests.list.noMatchMessage')}
            </Text>
          </View>
        )}
        {status === 'failed' && (
          <EmptyState
            icon={TriangleAlert}
            title={translate('storage.listFailed')}
            message={translate('storage.problem.readFailed')}>
            <Button
              label={translate('common.retry')}
              onPress={viewModel.retryLoad}
            />
          </EmptyState>
        )}
      </KeyboardAvoidingView>
      <View style={styles.actions}>
        <View style={layoutStyles.buttonRow}>
          <Button
            label={translate('tests.list.quickSketch')}
            icon={PenLine}
            onPress={() => navigate('FreeSketchboard')}
            style={layoutStyles.fill}
          />
          <Button
            label={translate('tests.list.import')}
            icon={Download}
            onPress={() => navigate('Import')}
            style={layoutStyles.fill}
          />
        </View>
        <Button
          variant="gradient"
          label={translate('tests.list.newTest')}
          icon={Plus}
          onPress={() => navigate('NewTest')}
        />
      </View>
      <TestMenu {...viewModel.menuProps} />
    </Screen>
  );
}
