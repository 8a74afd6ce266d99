import type {Route} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual} from 'react-redux';

import {Snackbar} from 'components/layout/Snackbar';
import {isStudied} from 'domain/dressageTest/editSteps';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {selectUndoOffer} from 'store/undoOffers';
import {editsCleared, type UndoKind} from 'store/undoSlice';
import {sizes, spacing, useScreenClass} from 'theme';

import type {RootStackParamList} from './types';

const UNDO_TIMEOUT_MS = 5000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 30000;

/** The screens on which an edit is saved, and those that it returns to. */
const UNDO_SCREEN_NAMES: string[] = [
  'TestEditor',
  'StepEditor',
  'TestSketchboard',
  'EditDetails',
  'TestDetail',
] satisfies (keyof RootStackParamList)[];

/** Returns the id of the test that `route` shows, if its screen offers Undo. */
function getShownTestId({name, params}: Route<string>): string | undefined {
  return UNDO_SCREEN_NAMES.includes(name)
    ? (params as {testId: string}).testId
    : undefined;
}

function UndoBar({
  kind,
  shownTestId,
}: {
  kind: UndoKind;
  shownTestId: string | undefined;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const {screenReader} = useServices();
  const edits = useAppSelector(state => state.undo[kind]);
  const offer = useAppSelector(
    state => selectUndoOffer(state, kind),
    shallowEqual,
  );
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    if (edits.length > 0) {
      screenReader.isEnabled().then(setHasScreenReader);
      const timer = setTimeout(
        () => dispatch(editsCleared(kind)),
        hasScreenReader ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [edits, hasScreenReader, screenReader, kind, dispatch]);

  if (!offer || offer.testBefore.id !== shownTestId) {
    return null;
  }
  const {message, testBefore, undoEdit} = offer;
  const stageNotice = translate('editor.undo.stageReset', {
    stage: translate(`tests.stage.${testBefore.stage}`),
  });
  return (
    <Snackbar
      message={message}
      detail={isStudied(testBefore) ? stageNotice : undefined}
      actionLabel={translate('common.undo')}
      onAction={() => dispatch(undoEdit)}
    />
  );
}

/** Offers Undo above the bottom buttons of the current screen, since saving an edit often closes its own. */
export function UndoBars({route}: {route: Route<string>}): ReactElement {
  const insets = useSafeAreaInsets();
  const {isTablet} = useScreenClass();
  const shownTestId = getShownTestId(route);
  const bottom = Math.max(insets.bottom, spacing.md) + sizes.control;
  return (
    <View
      style={[
        styles.bars,
        isTablet ? styles.tabletBars : styles.phoneBars,
        {bottom, right: insets.right},
      ]}>
      <UndoBar kind="replacements" shownTestId={shownTestId} />
      <UndoBar kind="removals" shownTestId={shownTestId} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    margin: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  phoneBars: {left: 0},
  tabletBars: {width: sizes.sidePane, marginRight: spacing.lg},
});
