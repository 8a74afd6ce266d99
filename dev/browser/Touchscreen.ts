import type {CDPSession} from 'playwright-core';

import {interpolatePoint, type Point} from 'domain/geometry/point.worklet';

const DRAG_MOVE_COUNT = 12;

/** Sends real touch events through the DevTools protocol. Positions are in CSS pixels. */
export class Touchscreen {
  private readonly session: CDPSession;

  constructor(session: CDPSession) {
    this.session = session;
  }

  /** `positions` has one entry for each finger that is down after the event. */
  async sendEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    positions: Point[] = [],
    epochMs?: number,
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map(({x, y}, id) => ({x, y, id})),
      timestamp: epochMs && epochMs / 1000,
    });
  }

  /** Moves fingers that are down from `starts` to `ends`. */
  async moveFingers(starts: Point[], ends: Point[]): Promise<void> {
    for (let moveNumber = 1; moveNumber <= DRAG_MOVE_COUNT; moveNumber++) {
      await this.sendEvent(
        'touchMove',
        starts.map((start, index) =>
          interpolatePoint(start, ends[index], moveNumber / DRAG_MOVE_COUNT),
        ),
      );
    }
  }

  /** A drag with one finger, or a pinch with two. */
  async dragFingers(starts: Point[], ends: Point[]): Promise<void> {
    await this.sendEvent('touchStart', starts);
    await this.moveFingers(starts, ends);
    await this.sendEvent('touchEnd');
  }
}
