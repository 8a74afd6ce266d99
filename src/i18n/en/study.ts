export const study = {
  noSteps: {title: 'No steps yet', addStep: 'Add a step'},
  written: {
    title: 'Written view',
    noSteps: 'The steps that you write or draw appear here on one page.',
    export: 'Export as text',
    exportFailed: 'The text couldn’t be exported. Try again.',
    stepLine: '%{number}. %{markers} (%{gaitSummary})',
    notesPrefix: 'Note:',
  },
  progress: 'Progress',
  readAll: 'Read the whole step',
  review: {
    title: 'Review',
    noSteps:
      'Review shows a test one step at a time, so it needs at least one step.',
    switch: {showsDrawingCue: 'Show drawing', showsTextCue: 'Show text'},
    reveal: {showsDrawingCue: 'Reveal drawing', showsTextCue: 'Reveal text'},
    revealHint: 'This step only',
    restart: 'Go to the first step',
    missedPosition: 'Missed steps: %{number} of %{total}',
    openQuiz: 'Go to quiz',
    returnToQuiz: 'Back to quiz',
  },
  quiz: {
    title: 'Quiz',
    noSteps:
      'The quiz asks for the markers of each step, so it needs at least one step.',
    rules:
      'Give the markers of each step from memory. Get them all right and the test is learned.',
    mode: {
      title: 'How to answer',
      tap: {name: 'Tap', description: 'Tap the letters on the arena, in order'},
      type: {
        name: 'Type',
        description: 'Type the letters, for example A\u00a0X\u00a0C',
      },
    },
    start: 'Start quiz',
    prompt: {
      tap: {one: 'Tap 1 marker', other: 'Tap %{count} markers'},
      type: {one: 'Type 1 marker', other: 'Type %{count} markers'},
    },
    answer: 'Your answer',
    slots: '%{givenCount} of %{total} entered',
    problem: {
      empty: 'Give at least one letter',
      unknownLetter: '“%{letter}” isn’t a letter in this arena',
      tooLong: 'That’s more markers than this step has',
    },
    skip: 'I don’t know',
    check: 'Check',
    seeScore: 'See score',
    result: {correct: 'Correct', wrong: 'Wrong', skipped: 'Missed'},
    given: 'You gave %{markers}',
    notGiven: 'You didn’t know',
    onlyLettersDiffer: 'Only the letters differ',
    lettersHint: 'You can change the letters in Edit steps',
    answers: 'Your answers',
    noAnswers: 'Each step appears here once you have answered it.',
    leave: {
      title: 'Leave the quiz?',
      message:
        'An unfinished quiz isn’t scored, and your answers so far are lost.',
      confirm: 'Leave quiz',
      cancel: 'Keep going',
    },
  },
  score: {
    title: 'Score',
    percentage: '%{scorePct}%',
    correctCount: '%{correctCount} of %{total} correct',
    learned: 'Test learned',
    message: {
      perfect: 'You gave every step from memory.',
      staysLearned: 'This test still counts as learned.',
      notLearned: 'Get every step right and the test is learned.',
    },
    missed: {one: '1 missed step', other: '%{count} missed steps'},
    reviewMissed: {one: 'Review missed step', other: 'Review missed steps'},
    retry: 'Quiz again',
  },
};
