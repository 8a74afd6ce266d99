import type {MarkedAnswer} from 'domain/study/markAnswer';
import type {QuizAnswer} from 'domain/study/types';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {formatStepWithNotes} from 'i18n/formatStep';

export function formatResult({correct, given}: QuizAnswer): string {
  if (correct) {
    return translate('study.quiz.result.correct');
  }
  return translate(
    `study.quiz.result.${given.length > 0 ? 'wrong' : 'skipped'}`,
  );
}

export function formatGiven({given}: QuizAnswer): string {
  return given.length > 0
    ? translate('study.quiz.given', {markers: formatMarkers(given)})
    : translate('study.quiz.notGiven');
}

/** What a screen reader says for a marked answer. */
export function formatAnswerLabel(answer: MarkedAnswer): string {
  return [
    formatResult(answer),
    !answer.correct && formatGiven(answer),
    answer.differsOnlyInLetters && translate('study.quiz.onlyLettersDiffer'),
    answer.differsOnlyInLetters && translate('study.quiz.lettersHint'),
    formatStepWithNotes(answer.step, answer.stepNumber),
  ]
    .filter(Boolean)
    .join('. ');
}
