import type {SplitViewModel} from './useSplitViewModel';

/** The views that replace the main one. Each name is also the key of its title. */
export type SubviewName =
  'allSteps' | 'correctMarkers' | 'changeFigure' | 'redraw' | 'drawAfter';

export interface MainViewProps {
  viewModel: SplitViewModel;
  onOpen(subviewName: SubviewName): void;
}

export interface SubviewProps {
  viewModel: SplitViewModel;
  onClose(): void;
}
