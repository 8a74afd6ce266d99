import {useState, type ComponentProps} from 'react';

import type {TestMenu} from 'components/controls/TestMenu';
import {searchTests} from 'domain/dressageTest/searchTests';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import type {ScreenProps} from 'navigation/types';
import {useAppDispatch, useAppSelector, useFocusedSelector} from 'store/hooks';
import {loadSettingsAndSummaries} from 'store/loadThunks';
import {selectSummaries} from 'store/testSelectors';
import {testDeleted} from 'store/testsSlice';
import {duplicateTest} from 'store/testThunks';

import {useSearchQuery} from './useSearchQuery';

interface TestListViewModel {
  status: 'loading' | 'failed' | 'empty' | 'noMatch' | 'ready';
  query: string;
  matchingTests: TestSummary[];
  damagedTestCount: number;
  /** The tests that a later release has stored. */
  newerTestCount: number;
  menuProps: ComponentProps<typeof TestMenu>;
  setQuery(query: string): void;
  openTest(test: TestSummary): void;
  openMenu(test: TestSummary): void;
  deleteDamagedTests(): void;
  retryLoad(): void;
}

export function useTestListViewModel({
  navigation,
}: ScreenProps<'TestList'>): TestListViewModel {
  const dispatch = useAppDispatch();
  const listStatus = useAppSelector(state => state.tests.listStatus);
  const problems = useAppSelector(state => state.tests.summaryProblems);
  const tests = useFocusedSelector(selectSummaries);
  const [query, setQuery] = useSearchQuery();
  const [menuTest, setMenuTest] = useState<TestSummary>();
  const matchingTests = searchTests(tests, query);
  const damagedTests = problems.filter(({problem}) => problem === 'corrupt');

  function getStatus(): TestListViewModel['status'] {
    if (listStatus !== 'ready' || matchingTests.length > 0) {
      return listStatus;
    }
    return tests.length === 0 ? 'empty' : 'noMatch';
  }

  return {
    status: getStatus(),
    query,
    matchingTests,
    damagedTestCount: damagedTests.length,
    newerTestCount: problems.length - damagedTests.length,
    menuProps: {
      test: menuTest,
      onClose: () => setMenuTest(undefined),
      onEdit: testId => navigation.navigate('EditDetails', {testId}),
      onDuplicate: testId => dispatch(duplicateTest(testId)),
      onDelete: testId => dispatch(testDeleted(testId)),
    },
    setQuery,
    openTest: test => navigation.navigate('TestDetail', {testId: test.id}),
    openMenu: setMenuTest,
    deleteDamagedTests: () =>
      damagedTests.forEach(({testId}) => dispatch(testDeleted(testId))),
    retryLoad: () => dispatch(loadSettingsAndSummaries()),
  };
}
