import {Errata, loadYoga} from 'yoga-layout/load';

import {buildLayoutTree, type LayoutTree} from './buildLayoutTree';

/** In points. Each engine rounds both edges of a view. */
const TOLERANCE = 2;
const MAX_LABEL_LENGTH = 50;
const FRAME_KEYS = ['left', 'top', 'width', 'height'] as const;

/** In whole points, relative to the parent, before transforms and scrolling. */
export type Frame = Record<(typeof FRAME_KEYS)[number], number>;

export interface LayoutDifference {
  label: string;
  browserFrame: Frame;
  yogaFrame: Frame;
}

function getBrowserFrame(element: HTMLElement): Frame {
  // The offsets start inside the parent's border, and Yoga's positions outside it.
  return {
    left: element.offsetLeft + (element.offsetParent?.clientLeft ?? 0),
    top: element.offsetTop + (element.offsetParent?.clientTop ?? 0),
    width: element.offsetWidth,
    height: element.offsetHeight,
  };
}

function getLabel(element: HTMLElement): string {
  const label =
    element.ariaLabel ?? element.dataset.testid ?? element.innerText;
  if (label === '' && element.parentElement) {
    return `view in ${getLabel(element.parentElement)}`;
  }
  return label.replace(/\s+/g, ' ').slice(0, MAX_LABEL_LENGTH);
}

/** Omits the descendants of a view that differs. */
function listDifferences({
  element,
  node,
  children,
}: LayoutTree): LayoutDifference[] {
  // An SVG element has no offsets. Its size shows in its parent and siblings.
  if (!(element instanceof HTMLElement)) {
    return [];
  }
  const browserFrame = getBrowserFrame(element);
  const yogaFrame = node.getComputedLayout();
  const isDifferent = FRAME_KEYS.some(
    key => Math.abs(browserFrame[key] - yogaFrame[key]) > TOLERANCE,
  );
  return isDifferent
    ? [{label: getLabel(element), browserFrame, yogaFrame}]
    : children.flatMap(listDifferences);
}

/** Lays out the app and its open dialogs with Yoga, configured as React Native configures it. */
export async function compareLayouts(): Promise<LayoutDifference[]> {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  await document.fonts.ready;

  // Nothing below awaits, so both layouts describe the same state of the page.
  const roots = document.querySelectorAll<HTMLElement>(
    '#root, [aria-modal=true]',
  );
  return [...roots].flatMap(root => {
    const {node, children} = buildLayoutTree(root, () =>
      Yoga.Node.create(config),
    );
    node.calculateLayout(root.offsetWidth, root.offsetHeight);
    return children.flatMap(listDifferences);
  });
}
