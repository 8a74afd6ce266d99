export type ReviewScope = 'wholeTest' | 'missedSteps';

export const QUIZ_MODES = ['type', 'tap'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export interface QuizAnswer {
  stepId: string;
  given: string[];
  correct: boolean;
}

export interface QuizAttempt {
  id: string;
  testId: string;
  startedAt: string;
  mode: QuizMode;
  answers: QuizAnswer[];
  scorePct: number;
}
