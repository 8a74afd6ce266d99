import {useState} from 'react';

import type {TestContent} from 'domain/dressageTest/createTest';
import {parseShareCode, SHARE_CODE_LENGTH} from 'domain/sharing/shareCode';
import {removeCodeSeparators} from 'domain/typedInput';
import {parseSnapshot} from 'domain/snapshot/convertSnapshot';
import {useSignedInRequest} from 'hooks/useSignedInRequest';
import {translate} from 'i18n';
import {selectIsSignedIn} from 'store/accountSlice';
import {useAppDispatch, useAppSelector} from 'store/hooks';
import {fetchShare} from 'store/shareThunks';

const PROBLEM_TEXT_KEYS = {
  wrongLength: 'sharing.import.wrongLength',
  wrongCharacter: 'sharing.error.notFound',
  newerVersion: 'storage.problem.newerVersion',
  corrupt: 'sharing.import.corrupt',
} as const;

export interface ShareLookup {
  codeText: string;
  error?: string;
  isPending: boolean;
  /** The validated test, once it is found. */
  sharedTest?: TestContent;
  /** Reduces a pasted link or share message to its code, and cancels a pending look-up. */
  changeCodeText(text: string): void;
  findTest(text: string): void;
  clearSharedTest(): void;
}

export function useShareLookup(): ShareLookup {
  const dispatch = useAppDispatch();
  const request = useSignedInRequest(useAppSelector(selectIsSignedIn));
  const [codeText, setCodeText] = useState('');
  const [problem, setProblem] = useState<keyof typeof PROBLEM_TEXT_KEYS>();
  const [sharedTest, setSharedTest] = useState<TestContent>();

  function changeCodeText(text: string): void {
    setCodeText(parseShareCode(text) ?? text);
    setProblem(undefined);
    request.cancelTask();
    request.clearError();
  }

  function findTest(text: string): void {
    changeCodeText(text);
    const code = parseShareCode(text);
    if (!code) {
      const {length} = removeCodeSeparators(text);
      setProblem(
        length === SHARE_CODE_LENGTH ? 'wrongCharacter' : 'wrongLength',
      );
      return;
    }
    request.runTask(async signal => {
      const {snapshot, schemaVersion} = await dispatch(fetchShare(code));
      if (signal.aborted) {
        return;
      }
      const result = parseSnapshot(snapshot, schemaVersion);
      setProblem(result.problem);
      setSharedTest(
        result.content && {...result.content, importedFromCode: code},
      );
    });
  }

  return {
    codeText,
    error: problem
      ? translate(PROBLEM_TEXT_KEYS[problem])
      : request.errorMessage,
    isPending: request.isPending,
    sharedTest,
    changeCodeText,
    findTest,
    clearSharedTest: () => setSharedTest(undefined),
  };
}
