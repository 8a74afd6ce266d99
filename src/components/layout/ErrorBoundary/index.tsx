import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';

import {Button} from 'components/controls/Button';
import {EmptyState} from 'components/layout/EmptyState';
import {Screen} from 'components/layout/Screen';
import {translate} from 'i18n';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={translate('common.crash.title')}
          message={translate('common.crash.message')}>
          <Button
            variant="primary"
            label={translate('common.retry')}
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
