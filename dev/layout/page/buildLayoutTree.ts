import type {Node as YogaNode} from 'yoga-layout/load';

import {copyStyle} from './copyStyle';
import {getMeasureFunction} from './getMeasureFunction';

/** Where React Native's defaults differ from those of CSS for a text, an input or an SVG. */
const NATIVE_DEFAULTS_CSS = ':where(*) {flex-shrink: 0}';

export interface LayoutTree {
  element: Element;
  node: YogaNode;
  children: LayoutTree[];
}

function listRenderedChildren(element: Element): Element[] {
  return [...element.children].flatMap(child => {
    const {display} = getComputedStyle(child);
    if (display === 'none') {
      return [];
    }
    return display === 'contents' ? listRenderedChildren(child) : [child];
  });
}

function buildSubtree(
  element: Element,
  createNode: () => YogaNode,
): LayoutTree {
  const node = createNode();
  copyStyle(element, node);

  const measureContent = getMeasureFunction(element);
  if (measureContent) {
    node.setMeasureFunc(measureContent);
    return {element, node, children: []};
  }

  const children = listRenderedChildren(element).map(child =>
    buildSubtree(child, createNode),
  );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return {element, node, children};
}

/** Pairs `root` and each of its rendered descendants with a Yoga node of the same style. */
export function buildLayoutTree(
  root: Element,
  createNode: () => YogaNode,
): LayoutTree {
  const nativeDefaults = document.createElement('style');
  nativeDefaults.textContent = NATIVE_DEFAULTS_CSS;
  document.head.append(nativeDefaults);
  const tree = buildSubtree(root, createNode);
  nativeDefaults.remove();
  return tree;
}
