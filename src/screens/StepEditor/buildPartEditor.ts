import {setTravelFields} from 'domain/editing/editParts';
import {
  createGroup,
  groupParts,
  setGroupMarkers,
  setGroupPart,
  type PartGroup,
} from 'domain/editing/partGroups';
import {toggleStop} from 'domain/editing/stops';
import {joinMarkers, listShownMarkers} from 'domain/steps/markers';
import {getCarriedGait} from 'domain/steps/parts';
import type {StepContext, StepPart, StopKind} from 'domain/steps/types';

export interface PartEditor {
  groups: PartGroup[];
  selectedIndex: number;
  /** Those of the selected part. */
  markers: string[];
  selectPart(index: number): void;
  addPart(): void;
  removePart(): void;
  addMarker(letter: string): void;
  setMarkers(markers: string[]): void;
  replacePart(part: StepPart): void;
  setFields(fields: Pick<StepPart, 'chosenGait' | 'lineStyle'>): void;
  toggleStop(kind: StopKind): void;
  replaceAllParts(parts: StepPart[]): void;
}

export interface PartEditorState {
  groups: PartGroup[];
  selectedIndex: number;
  /** Separate from `groups`, so that a line or a figure is preserved during the taps between two spellings. */
  tappedMarkers?: string[];
}

export function buildPartEditor(
  state: PartEditorState,
  context: StepContext,
  setState: (state: PartEditorState) => void,
): PartEditor {
  const {selectedIndex, tappedMarkers} = state;
  const storedGroup = state.groups[selectedIndex];
  const groups = tappedMarkers
    ? state.groups.with(
        selectedIndex,
        setGroupMarkers(storedGroup, tappedMarkers, context.arenaSize),
      )
    : state.groups;
  const markers = tappedMarkers ?? listShownMarkers(storedGroup.slice(0, 1));

  const setGroups = (newGroups: PartGroup[], index: number): void =>
    setState({groups: newGroups, selectedIndex: index});
  const setStoredGroup = (group: PartGroup): void =>
    setState({...state, groups: state.groups.with(selectedIndex, group)});
  const setMarkers = (newMarkers: string[]): void =>
    setState({...state, tappedMarkers: newMarkers});

  function addPart(): void {
    const parts = groups.flat();
    const group = createGroup(
      listShownMarkers(parts).slice(-1),
      getCarriedGait(parts),
    );
    setGroups([...groups, group], groups.length);
  }

  return {
    groups,
    selectedIndex,
    markers,
    selectPart: index => setGroups(groups, index),
    addPart,
    removePart: () =>
      setGroups(
        groups.toSpliced(selectedIndex, 1),
        Math.max(0, selectedIndex - 1),
      ),
    addMarker: letter => setMarkers(joinMarkers([markers, [letter]])),
    setMarkers,
    replacePart: part =>
      setGroups(
        groups.with(selectedIndex, setGroupPart(groups[selectedIndex], part)),
        selectedIndex,
      ),
    setFields: fields => setStoredGroup(setTravelFields(storedGroup, fields)),
    toggleStop: kind => setStoredGroup(toggleStop(storedGroup, kind, 0)),
    replaceAllParts: parts => setGroups(groupParts(parts, context), 0),
  };
}
