import {CommonActions, useNavigation} from '@react-navigation/native';

type ShowNewTest = (
  testId: string,
  screenNames?: ('TestEditor' | 'TestSketchboard' | 'Split')[],
) => void;

/** Returns a function that replaces the current screen with a test's detail screen and `screenNames` above it. */
export function useShowNewTest(): ShowNewTest {
  const navigation = useNavigation();
  return (testId, screenNames = []) =>
    navigation.dispatch(state => {
      const newRoutes = ['TestDetail', ...screenNames].map(name => ({
        name,
        params: {testId},
      }));
      const routes = [
        ...state.routes
          .slice(0, -1)
          .map(({key, name, params}) => ({key, name, params})),
        ...newRoutes,
      ];
      return CommonActions.reset({index: routes.length - 1, routes});
    });
}
