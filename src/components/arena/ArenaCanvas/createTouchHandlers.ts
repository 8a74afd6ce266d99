import type {PanGestureConfig} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';

import {clampToArena} from 'domain/arena/arenaPosition.worklet';
import {
  toArenaPoint,
  zoomViewport,
  type Viewport,
  type Zoom,
} from 'domain/arena/viewport.worklet';
import {getDistance, type Point} from 'domain/geometry/point.worklet';
import {
  createContact,
  listActiveContacts,
  moveContacts,
  type Contact,
  type Touch,
} from 'domain/stroke/contacts.worklet';

import type {StrokeRecorder} from './createStrokeRecorder';
import type {PinchTracker} from './useZoom';

/** In screen points. Separates a touch on a letter of the track from one far outside the arena. */
const MAX_EDGE_DISTANCE = 36;

/** In screen points. Separates the next position of the drawing finger from that of another contact. */
const MAX_PAN_STEP = 80;

export interface TouchOptions {
  fittedViewport: Viewport;
  liveZoom: SharedValue<Zoom>;
  pinchTracker: PinchTracker;
  strokeRecorder: StrokeRecorder;
  canDraw: boolean;
}

/** Returns the worklets that route each touch to the stroke, to the pinch or nowhere. */
export function createTouchHandlers(
  {
    fittedViewport,
    liveZoom,
    pinchTracker,
    strokeRecorder,
    canDraw,
  }: TouchOptions,
  contacts: SharedValue<Contact[]>,
  areTouchesCancelled: SharedValue<boolean>,
): PanGestureConfig {
  function isNearArena(position: Point): boolean {
    'worklet';
    const viewport = zoomViewport(fittedViewport, liveZoom.get());
    const point = toArenaPoint(position, viewport);
    const distanceM = getDistance(point, clampToArena(point, viewport.layout));
    return distanceM * viewport.pointsPerMeter <= MAX_EDGE_DISTANCE;
  }

  function moveTouches(touches: Touch[]): void {
    'worklet';
    contacts.set(moveContacts(contacts.get(), touches, Date.now()));
    const [first, second] = listActiveContacts(contacts.get());
    if (second) {
      strokeRecorder.discardStroke();
      pinchTracker.followTouches(first, second);
    } else if (first) {
      pinchTracker.endPinch();
      if (canDraw) {
        strokeRecorder.followContact(first);
      }
    }
  }

  function endGesture(remainingContacts: Contact[]): void {
    'worklet';
    strokeRecorder.endStroke();
    pinchTracker.endPinch();
    areTouchesCancelled.set(false);
    contacts.set(
      remainingContacts.map(touch => createContact(touch, Date.now(), false)),
    );
  }

  return {
    onTouchesDown: ({changedTouches}) => {
      'worklet';
      const newContacts = changedTouches
        .filter(touch => !contacts.get().some(({id}) => id === touch.id))
        .map(touch => createContact(touch, Date.now(), isNearArena(touch)));
      contacts.set([...contacts.get(), ...newContacts]);
      moveTouches([]);
    },
    onTouchesMove: ({allTouches}) => {
      'worklet';
      if (!areTouchesCancelled.get()) {
        moveTouches(allTouches);
      }
    },
    onTouchesUp: ({changedTouches}) => {
      'worklet';
      if (areTouchesCancelled.get()) {
        return;
      }
      moveTouches(changedTouches);
      const isDown = ({id}: Touch): boolean =>
        changedTouches.every(touch => touch.id !== id);
      const remainingContacts = contacts.get().filter(isDown);
      if (listActiveContacts(contacts.get()).every(isDown)) {
        contacts.set(remainingContacts);
      } else {
        endGesture(remainingContacts);
      }
    },
    // When iOS cancels a palm, Gesture Handler stops reporting every touch and reuses their ids.
    // The pan itself continues, at the position of the remaining finger.
    onTouchesCancel: () => {
      'worklet';
      areTouchesCancelled.set(contacts.get().length > 0);
    },
    onUpdate: ({x, y, numberOfPointers}) => {
      'worklet';
      if (areTouchesCancelled.get() && numberOfPointers === 1) {
        const [finger] = listActiveContacts(contacts.get());
        if (finger && getDistance(finger, {x, y}) <= MAX_PAN_STEP) {
          moveTouches([{id: finger.id, x, y}]);
        }
      }
    },
    // Also runs when the system cancels the gesture, which keeps the stroke.
    onFinalize: () => {
      'worklet';
      endGesture([]);
    },
  };
}
