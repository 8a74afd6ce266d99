import {useToast} from 'components/layout/Toast';
import type {DressageTest} from 'domain/dressageTest/types';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';
import {useResolvedSteps, useTest} from 'store/hooks';

import {formatTestText} from './formatTestText';

interface WrittenViewViewModel {
  test: DressageTest;
  steps: ResolvedStep[];
  exportText(): void;
}

export function useWrittenViewViewModel(testId: string): WrittenViewViewModel {
  const test = useTest(testId);
  const steps = useResolvedSteps(testId);
  const {shareSheet} = useServices();
  const showToast = useToast();

  function exportText(): void {
    shareSheet
      .shareText({title: test.name, message: formatTestText(test, steps)})
      .catch(() => showToast(translate('study.written.exportFailed')));
  }

  return {test, steps, exportText};
}
