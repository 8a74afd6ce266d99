import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentProps,
} from 'react';

import type {TestMenu} from 'components/controls/TestMenu';
import {searchTests} from 'domain/dressageTest/searchTests';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import {translate} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {loadSettingsAndSummaries} from 'store/loadThunks';
import {selectSummaries} from 'store/testSelectors';
import {testDeleted} from 'store/testsSlice';
import {duplicateTest} from 'store/testThunks';

interface TestListViewModel {
  status: 'loading' | 'failed' | 'empty' | 'noMatch' | 'ready';
  query: string;
  /** The query that `matchingTests` are for. It follows `query` after the field has rendered. */
  deferredQuery: string;
  matchingTests: TestSummary[];
  /** One for each kind of stored test that cannot be shown. */
  notices: string[];
  menuProps: ComponentProps<typeof TestMenu>;
  setQuery(query: string): void;
  openTest(test: TestSummary): void;
  openMenu(test: TestSummary): void;
  retryLoad(): void;
}

export function useTestListViewModel({
  navigation,
}: ScreenProps<'TestList'>): TestListViewModel {
  const dispatch = useAppDispatch();
  const listStatus = useAppSelector(state => state.tests.listStatus);
  const problems = useAppSelector(state => state.tests.summaryProblems);
  const tests = useAppSelector(selectSummaries);
  const [query, setQuery] = useState('');
  const [menuTest, setMenuTest] = useState<TestSummary>();
  const deferredQuery = useDeferredValue(query);
  const matchingTests = useMemo(
    () => searchTests(tests, deferredQuery),
    [tests, deferredQuery],
  );

  function getStatus(): TestListViewModel['status'] {
    if (listStatus !== 'ready' || matchingTests.length > 0) {
      return listStatus;
    }
    return tests.length === 0 ? 'empty' : 'noMatch';
  }

  return {
    status: getStatus(),
    query,
    deferredQuery,
    matchingTests,
    notices: [...new Set(problems)].map(kind =>
      translate(`storage.listNotice.${kind}`, {
        count: problems.filter(problem => problem === kind).length,
      }),
    ),
    menuProps: {
      test: menuTest,
      onClose: () => setMenuTest(undefined),
      onEdit: testId => navigation.navigate('EditDetails', {testId}),
      onDuplicate: testId => dispatch(duplicateTest(testId)),
      onDelete: testId => dispatch(testDeleted(testId)),
    },
    setQuery,
    openTest: useCallback(
      test => navigation.navigate('TestDetail', {testId: test.id}),
      [navigation],
    ),
    openMenu: setMenuTest,
    retryLoad: () => dispatch(loadSettingsAndSummaries()),
  };
}
