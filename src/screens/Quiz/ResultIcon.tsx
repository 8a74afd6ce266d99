import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';

import type {QuizAnswer} from 'domain/study/types';
import {colors, type ColorName} from 'theme';

export function getResultColor({correct}: QuizAnswer): ColorName {
  return correct ? 'success' : 'error';
}

interface Props {
  answer: QuizAnswer;
  size: number;
}

export function ResultIcon({answer, size}: Props): ReactElement {
  const Icon = answer.correct ? CircleCheck : CircleX;
  return <Icon size={size} color={colors[getResultColor(answer)]} />;
}
