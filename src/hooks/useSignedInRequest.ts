import {
  useIsFocused,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import {useEffect} from 'react';

import type {RootStackParamList} from 'navigation/types';

import {useRequest, type RequestState} from './useRequest';

/**
 * A `useRequest` that opens Sign-in when a task fails as `unauthorized`, and runs
 * the task again if the user returns signed in.
 */
export function useSignedInRequest(isSignedIn: boolean): RequestState {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const isFocused = useIsFocused();
  const request = useRequest(errorKind => {
    if (errorKind === 'unauthorized' && navigation.isFocused()) {
      navigation.navigate('SignIn');
    }
  });
  const {retryTask} = request;
  const canResume =
    request.errorKind === 'unauthorized' && isSignedIn && isFocused;

  useEffect(() => {
    if (canResume) {
      retryTask();
    }
  }, [canResume, retryTask]);

  return request;
}
