import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {translate} from 'i18n';
import {colors, layoutStyles} from 'theme';

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      accessibilityLabel={translate('common.loading')}
      size="large"
      color={colors.highlight}
      style={layoutStyles.fill}
    />
  );
}
