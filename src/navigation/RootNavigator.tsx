import {
  DarkTheme,
  NavigationContainer,
  type NavigationState,
  type RouteProp,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {translate} from 'i18n';
import {EditDetailsScreen} from 'screens/EditDetails';
import {FreeSketchboardScreen} from 'screens/FreeSketchboard';
import {ImportScreen} from 'screens/Import';
import {NewTestScreen} from 'screens/NewTest';
import {QuizScreen} from 'screens/Quiz';
import {ReviewScreen} from 'screens/Review';
import {SettingsScreen} from 'screens/Settings';
import {ShareScreen} from 'screens/Share';
import {SignInScreen} from 'screens/SignIn';
import {SplitScreen} from 'screens/Split';
import {StepEditorScreen} from 'screens/StepEditor';
import {TestDetailScreen} from 'screens/TestDetail';
import {TestEditorScreen} from 'screens/TestEditor';
import {TestListScreen} from 'screens/TestList';
import {TestSketchboardScreen} from 'screens/TestSketchboard';
import {WrittenViewScreen} from 'screens/WrittenView';
import {colors, layoutStyles} from 'theme';

import {LINKING, navigationRef} from './linking';
import {TestLoader} from './TestLoader';
import type {RootStackParamList} from './types';
import {UndoBars} from './UndoBars';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: translate('common.appName'),
  headerShown: false,
  // iOS 26 swipes back from anywhere on the screen, which would intercept swiping a step or a row of chips.
  fullScreenGestureEnabled: false,
};

/** Not a native modal: on iOS every screen above one, such as a linked Import, would be a modal too. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};

const DRAWING_OPTIONS: NativeStackNavigationOptions = {gestureEnabled: false};

function renderScreenLayout({
  route: {params},
  children,
}: {
  route: RouteProp<RootStackParamList>;
  children: ReactElement;
}): ReactElement {
  return params && 'testId' in params ? (
    <TestLoader testId={params.testId}>{children}</TestLoader>
  ) : (
    children
  );
}

function renderStackLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      {children}
      <UndoBars route={state.routes[state.index]} />
    </View>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={THEME} linking={LINKING}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={renderStackLayout}
        screenLayout={renderScreenLayout}>
        <Stack.Screen name="TestList" component={TestListScreen} />
        <Stack.Screen
          name="NewTest"
          component={NewTestScreen}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen
          name="FreeSketchboard"
          component={FreeSketchboardScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen name="TestDetail" component={TestDetailScreen} />
        <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
        <Stack.Screen
          name="TestSketchboard"
          component={TestSketchboardScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen
          name="Split"
          component={SplitScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen name="TestEditor" component={TestEditorScreen} />
        <Stack.Screen
          name="StepEditor"
          component={StepEditorScreen}
          options={DRAWING_OPTIONS}
        />
        <Stack.Screen name="WrittenView" component={WrittenViewScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
