export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MAX_STEP_TEXT_LENGTH = 300;
export const MAX_MARKERS_PER_STEP = 20;
export const MAX_PARTS_PER_STEP = 20;

/** Counts all parts of a step together. */
export const MAX_POINTS_PER_PATH = 500;

// These keep each record of one test under Android's 2 MB value limit.
export const MAX_STEPS_PER_TEST = 120;
export const MAX_POINTS_PER_DRAWING = 40000;

/** Also the limit of a drawing. */
export const MAX_PARTS_PER_TEST = 240;
