import {
  CommonActions,
  createNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {Linking} from 'react-native';

import {parseShareCode} from 'domain/sharing/shareCode';

import type {RootStackParamList} from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Returns the route key of the Import screen whose Sign-in is on top of the stack. */
function findImportUnderSignIn(): string | undefined {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const [previousRoute, topRoute] = routes.slice(-2);
  return topRoute?.name === 'SignIn' && previousRoute.name === 'Import'
    ? previousRoute.key
    : undefined;
}

/** A link that arrives during Import's sign-in goes to that Import screen, and Sign-in stays open. */
function subscribeToLinks(openLink: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({url}) => {
    const importKey = findImportUnderSignIn();
    if (importKey) {
      navigationRef.dispatch({
        ...CommonActions.setParams({code: parseShareCode(url)}),
        source: importKey,
      });
    } else {
      openLink(url);
    }
  });
  return () => subscription.remove();
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['wheeltrack://'],
  // The default times out after 150 ms, which a cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  subscribe: subscribeToLinks,
  config: {
    initialRouteName: 'TestList',
    screens: {TestList: '', Import: 'import/:code?'},
  },
};
