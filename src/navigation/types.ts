import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RootStackParamList = {
  TestList: undefined;
  NewTest: undefined;
  FreeSketchboard: undefined;
  TestDetail: {testId: string};
  EditDetails: {testId: string};
  /** `savedStepIndex` is the first of the steps that Split into steps has just saved. */
  TestSketchboard: {testId: string; savedStepIndex?: number};
  Split: {testId: string};
  TestEditor: {testId: string};
  /** Edits `stepId`. Without it, adds a step at `insertIndex`, which defaults to the end. */
  StepEditor: {testId: string; stepId?: string; insertIndex?: number};
  WrittenView: {testId: string};
  /** `stepIds` limits the review to those steps. */
  Review: {testId: string; stepIds?: string[]};
  Quiz: {testId: string};
  Share: {testId: string};
  Import: {code?: string} | undefined;
  SignIn: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
