import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {useTest} from 'store/hooks';

import {formatTestText} from './formatTestText';

interface WrittenViewViewModel {
  test: DressageTest;
  exportText(): void;
}

export function useWrittenViewViewModel(testId: string): WrittenViewViewModel {
  const test = useTest(testId);
  const {shareSheet} = useServices();
  const showToast = useToast();

  function exportText(): void {
    shareSheet
      .shareText({title: test.name, message: formatTestText(test)})
      .catch(() => showToast(translate('study.written.exportFailed')));
  }

  return {test, exportText};
}
