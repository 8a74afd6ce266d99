import type {ArenaLayout} from '../arena/arenaLayout';
import type {Figure} from '../figures/types';
import {
  FREEFORM_PART_COST,
  getCutCost,
  getFreeformCost,
  getSkipCost,
  type PartOutline,
} from './costs';
import type {Boundary} from './boundary';
import {getTemplateCost} from './getTemplateCost';
import {listTemplates} from './listTemplates';
import type {SampledLine} from './sampleLine';
import {buildSpan} from './span';
import type {PartCategory} from './types';

/** Separates a part from the gap between two boundaries at one turn. */
const MIN_FIGURE_LENGTH_M = 3;

/** The longest figure is a serpentine of five loops, at 257 m. The limit keeps the search linear. */
export const MAX_FIGURE_LENGTH_M = 300;

/** The last part of a chain that covers the line from its start to `end`. */
export interface ChainLink extends PartOutline {
  figure?: Figure;
  /** The cost of the whole chain, without that of `end`. */
  cost: number;
  previous?: ChainLink;
}

/** The cheapest chains that end at `boundary`, at most one per category. */
interface SearchNode {
  boundary: Boundary;
  chains: ChainLink[];
}

/** A chain up to the start of its next part. Its cost includes the cut. */
type ChainPrefix = Pick<ChainLink, 'start' | 'cost' | 'previous'>;

/** Returns the cheapest chain to precede a part of `category` from a node to `end`. It skips chains that cost `maxCost` or more. */
function findPrefix(
  {boundary, chains}: SearchNode,
  end: Boundary,
  category: PartCategory,
  maxCost = Infinity,
): ChainPrefix {
  const nextPart = {start: boundary, end, category};
  let cost = boundary.index === 0 ? boundary.cost : Infinity;
  let previous: ChainLink | undefined;
  for (const chain of chains) {
    if (chain.cost >= cost || chain.cost >= maxCost) {
      continue;
    }
    const chainCost = chain.cost + getCutCost(chain, nextPart);
    if (chainCost < cost) {
      cost = chainCost;
      previous = chain;
    }
  }
  return {start: boundary, cost, previous};
}

/** Returns, for each category, the cheapest chain whose last part is a figure that stops at `end`. */
function listFigureChains(
  line: SampledLine,
  nodes: SearchNode[],
  end: Boundary,
  layout: ArenaLayout,
): ChainLink[] {
  const chains: Partial<Record<PartCategory, ChainLink>> = {};
  for (let nodeIndex = nodes.length - 1; nodeIndex >= 0; nodeIndex--) {
    const span = buildSpan(line, nodes[nodeIndex].boundary, end);
    if (span.lengthM > MAX_FIGURE_LENGTH_M) {
      break;
    }
    if (span.lengthM < MIN_FIGURE_LENGTH_M) {
      continue;
    }
    for (const template of listTemplates(span, layout)) {
      const templateCost = getTemplateCost(span, template, layout);
      if (templateCost === Infinity) {
        continue;
      }
      const {category, figure} = template;
      const bestCost = chains[category]?.cost ?? Infinity;
      const {
        start,
        previous,
        cost: prefixCost,
      } = findPrefix(nodes[nodeIndex], end, category, bestCost - templateCost);
      const cost = prefixCost + templateCost;
      if (cost < bestCost) {
        chains[category] = {start, end, category, figure, cost, previous};
      }
    }
  }
  return Object.values(chains);
}

function buildFreeformChain(
  line: SampledLine,
  {start, cost, previous}: ChainPrefix,
  end: Boundary,
): ChainLink {
  const partCost = FREEFORM_PART_COST + getFreeformCost(line, start, end);
  return {start, end, category: 'freeform', cost: cost + partCost, previous};
}

/**
 * Returns the cheapest start of a part that has no figure and continues after `node`: `node` itself,
 * or `openPrefix`, the cheapest earlier start. Such a part therefore has no length limit.
 */
function updateFreeformPrefix(
  line: SampledLine,
  node: SearchNode,
  openPrefix?: ChainPrefix,
): ChainPrefix {
  const {boundary} = node;
  if (!openPrefix) {
    return findPrefix(node, boundary, 'freeform');
  }
  const openCost =
    openPrefix.cost +
    (openPrefix.start.index < boundary.index ? getSkipCost(boundary) : 0);
  const maxCost = openCost + getFreeformCost(line, openPrefix.start, boundary);
  const prefix = findPrefix(node, boundary, 'freeform', maxCost);
  return prefix.cost < maxCost ? prefix : {...openPrefix, cost: openCost};
}

function listLinks(chain: ChainLink): ChainLink[] {
  const links = [chain];
  for (let link = chain.previous; link; link = link.previous) {
    links.push(link);
  }
  return links.reverse();
}

/** Returns the consecutive parts that cover `line` at the lowest cost, by dynamic programming. */
export function findCheapestChain(
  line: SampledLine,
  boundaries: Boundary[],
  layout: ArenaLayout,
): ChainLink[] {
  const nodes: SearchNode[] = [];
  let openPrefix: ChainPrefix | undefined;
  // Boundaries may share a sample, and no part runs from one of them to another.
  let prefixBeforeSample: ChainPrefix | undefined;
  for (const boundary of boundaries) {
    if (boundary.index !== nodes.at(-1)?.boundary.index) {
      prefixBeforeSample = openPrefix;
    }
    const chains = listFigureChains(line, nodes, boundary, layout);
    if (prefixBeforeSample) {
      chains.push(buildFreeformChain(line, prefixBeforeSample, boundary));
    }
    const node = {boundary, chains};
    nodes.push(node);
    openPrefix = updateFreeformPrefix(line, node, openPrefix);
  }
  const cheapestChain = nodes
    .filter(node => node.boundary.index === line.samples.length - 1)
    .flatMap(node => node.chains)
    .reduce((cheapest, chain) =>
      chain.cost + chain.end.cost < cheapest.cost + cheapest.end.cost
        ? chain
        : cheapest,
    );
  return listLinks(cheapestChain);
}
