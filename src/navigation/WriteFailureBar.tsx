import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Snackbar} from 'components/layout/Snackbar';
import {translate} from 'i18n';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {retryWrites} from 'store/persistence';
import {spacing} from 'theme';

/** Stays under every screen until the pending changes are written. */
export function WriteFailureBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(state => state.storage.hasWriteFailed);
  return hasWriteFailed ? (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <Snackbar
        message={translate('storage.writeFailed')}
        actionLabel={translate('common.retry')}
        onAction={() => dispatch(retryWrites())}
      />
    </SafeAreaView>
  ) : null;
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
