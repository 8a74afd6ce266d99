import type {QuizAnswer} from './types';

/** Returns the nearest whole percentage, which is 100 only when all `answers` are correct. */
export function getScorePct(answers: QuizAnswer[]): number {
  const correctCount = answers.filter(answer => answer.correct).length;
  const scorePct = Math.round((100 * correctCount) / answers.length);
  return correctCount < answers.length ? Math.min(scorePct, 99) : scorePct;
}
