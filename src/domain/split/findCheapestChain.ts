import type {ArenaLayout} from '../arena/arenaLayout';
import {
  FREEFORM_STEP_COST,
  getCutCost,
  getFreeformCost,
  getSkipCost,
  getTemplateCost,
} from './costs';
import {findBoundaries, type Boundary} from './findBoundaries';
import type {SampledLine} from './sampleLine';
import {getTemplates, getUnclosedCircleTemplates} from './templates';
import type {StepCategory, StepLabel} from './types';

/** Separates a step from the gap between two boundaries at one turn. */
const MIN_STEP_LENGTH_M = 3;

/** The longest figure is a serpentine of five loops, at 257 m. The limit keeps the search linear. */
const MAX_FIGURE_LENGTH_M = 300;

/** The last step of a chain that covers the line from its start to `end`. */
interface ChainStep {
  start: Boundary;
  end: Boundary;
  category: StepCategory;
  /** Absent when the step fits no figure. */
  label?: StepLabel;
  /** The cost of the whole chain. */
  cost: number;
  previous?: ChainStep;
}

/** The cheapest chains that end at `boundary`: one per category, and one with a freeform step. */
interface SearchNode {
  boundary: Boundary;
  chains: ChainStep[];
}

/** Returns the cheapest chain to precede a step of `category` at `node`, and its cost with the cut. */
function findPredecessor(
  line: SampledLine,
  node: SearchNode,
  category: StepCategory,
): Pick<ChainStep, 'cost' | 'previous'> {
  let cost = node.boundary.index === 0 ? 0 : Infinity;
  let previous: ChainStep | undefined;
  for (const chain of node.chains) {
    const chainCost =
      chain.cost + getCutCost(line, node.boundary, chain.category, category);
    if (chainCost < cost) {
      cost = chainCost;
      previous = chain;
    }
  }
  return {cost, previous};
}

/** Returns, for each category, the cheapest chain whose last step is a figure that stops at `end`. */
function listFigureChains(
  line: SampledLine,
  nodes: SearchNode[],
  end: Boundary,
  layout: ArenaLayout,
): ChainStep[] {
  const chains: Partial<Record<StepCategory, ChainStep>> = {};
  const isLineEnd = end.index === line.samples.length - 1;
  for (const node of nodes) {
    const start = node.boundary;
    const templates = getTemplates(start.marker, end.marker, layout);
    const unclosedCircles = isLineEnd
      ? getUnclosedCircleTemplates(start.marker, layout)
      : [];
    for (const template of templates.concat(unclosedCircles)) {
      const templateCost = getTemplateCost(line, start, end, template);
      if (templateCost === Infinity) {
        continue;
      }
      const {category} = template;
      const {previous, cost: previousCost} = findPredecessor(
        line,
        node,
        category,
      );
      const cost = previousCost + templateCost;
      if (cost < (chains[category]?.cost ?? Infinity)) {
        chains[category] = {
          start,
          end,
          category,
          label: template,
          cost,
          previous,
        };
      }
    }
  }
  return Object.values(chains);
}

function getCheapestChain(chains: ChainStep[]): ChainStep {
  return chains.reduce((cheapest, chain) =>
    chain.cost < cheapest.cost ? chain : cheapest,
  );
}

/**
 * Returns the cheapest chain whose last step has no figure and stops at `end`. That step either
 * starts at `lastNode` or extends `freeformChain`, which stops there, so its length has no limit.
 */
function findFreeformChain(
  line: SampledLine,
  lastNode: SearchNode,
  end: Boundary,
  freeformChain?: ChainStep,
): ChainStep {
  const start = lastNode.boundary;
  const lengthCost = getFreeformCost(line, start, end);
  const {previous, cost} = findPredecessor(line, lastNode, 'freeform');
  const chains: ChainStep[] = [
    {
      start,
      end,
      category: 'freeform',
      cost: cost + FREEFORM_STEP_COST + lengthCost,
      previous,
    },
  ];
  if (freeformChain) {
    chains.push({
      ...freeformChain,
      end,
      cost: freeformChain.cost + getSkipCost(start) + lengthCost,
    });
  }
  return getCheapestChain(chains);
}

function listSteps(chain: ChainStep): ChainStep[] {
  const steps = [chain];
  for (let step = chain.previous; step; step = step.previous) {
    steps.push(step);
  }
  return steps.reverse();
}

/** Returns the consecutive steps that cover `line` at the lowest cost, by dynamic programming. */
export function findCheapestChain(
  line: SampledLine,
  layout: ArenaLayout,
): ChainStep[] {
  const [firstBoundary, ...boundaries] = findBoundaries(line, layout);
  let lastNode: SearchNode = {boundary: firstBoundary, chains: []};
  let recentNodes: SearchNode[] = [];
  let freeformChain: ChainStep | undefined;
  for (const end of boundaries) {
    const getLengthFrom = (start: Boundary): number =>
      (end.index - start.index) * line.spacingM;
    recentNodes = [...recentNodes, lastNode].filter(
      node => getLengthFrom(node.boundary) <= MAX_FIGURE_LENGTH_M,
    );
    const startNodes = recentNodes.filter(
      node => getLengthFrom(node.boundary) >= MIN_STEP_LENGTH_M,
    );
    freeformChain = findFreeformChain(line, lastNode, end, freeformChain);
    lastNode = {
      boundary: end,
      chains: [
        ...listFigureChains(line, startNodes, end, layout),
        freeformChain,
      ],
    };
  }
  return listSteps(getCheapestChain(lastNode.chains));
}
