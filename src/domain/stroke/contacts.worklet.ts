import {getDistance, type Point} from '../geometry/point.worklet';

/** Separates the two fingers of a pinch from a hand that rests before or during a stroke. */
const MAX_PINCH_DELAY_MS = 200;

/** In screen points. Separates a moving finger from a resting hand. */
const MIN_MOVE_DISTANCE = 14;

/** In screen points. Separates a line from the shift of a palm's centre as its contact area grows. */
const MIN_LINE_DISTANCE = 28;

/** A screen position. */
export interface Touch extends Point {
  id: number;
}

/** A finger or a palm on the canvas. */
export interface Contact extends Touch {
  startPosition: Point;
  startMs: number;
  /** When it reached `MIN_MOVE_DISTANCE` from `startPosition`. */
  moveMs?: number;
  /** When it reached `MIN_LINE_DISTANCE` from `startPosition`. Until then it may be a palm. */
  lineMs?: number;
  /** False for one that landed far from the arena, or that stayed down after a stroke or a pinch. */
  canLead: boolean;
}

export function createContact(
  {id, x, y}: Touch,
  nowMs: number,
  canLead: boolean,
): Contact {
  'worklet';
  return {id, x, y, startPosition: {x, y}, startMs: nowMs, canLead};
}

export function moveContacts(
  contacts: Contact[],
  touches: Touch[],
  nowMs: number,
): Contact[] {
  'worklet';
  return contacts.map(contact => {
    const {x, y} = touches.find(({id}) => id === contact.id) ?? contact;
    const distance = getDistance(contact.startPosition, {x, y});
    const moveMs =
      contact.moveMs ?? (distance >= MIN_MOVE_DISTANCE ? nowMs : undefined);
    const lineMs =
      contact.lineMs ?? (distance >= MIN_LINE_DISTANCE ? nowMs : undefined);
    return {...contact, x, y, moveMs, lineMs};
  });
}

function areSimultaneous(firstMs?: number, secondMs?: number): boolean {
  'worklet';
  return (
    firstMs !== undefined &&
    secondMs !== undefined &&
    Math.abs(firstMs - secondMs) < MAX_PINCH_DELAY_MS
  );
}

function hasPriority(contact: Contact, other: Contact): boolean {
  'worklet';
  const key = contact.lineMs === other.lineMs ? 'moveMs' : 'lineMs';
  return (contact[key] ?? Infinity) <= (other[key] ?? Infinity);
}

/** Returns the contact with the earliest `lineMs`, or else the earliest `moveMs`, or else the newest. */
function findLeader(contacts: Contact[]): Contact | undefined {
  'worklet';
  let leader: Contact | undefined;
  for (const contact of contacts) {
    if (contact.canLead && (!leader || hasPriority(contact, leader))) {
      leader = contact;
    }
  }
  return leader;
}

/** Returns the one contact that draws, or the two that pinch. Every other contact is a resting hand. */
export function listActiveContacts(contacts: Contact[]): Contact[] {
  'worklet';
  const leader = findLeader(contacts);
  if (!leader) {
    return [];
  }
  const partner = contacts.find(
    contact =>
      contact !== leader &&
      (areSimultaneous(contact.moveMs, leader.moveMs) ||
        (contact.canLead && areSimultaneous(contact.startMs, leader.startMs))),
  );
  return contacts.filter(contact => contact === leader || contact === partner);
}
