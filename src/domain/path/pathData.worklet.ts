import type {Point} from '../geometry/point.worklet';

/** Returns the SVG path data of the polyline through `points`. */
export function formatPathData(points: Point[]): string {
  'worklet';
  let pathData = '';
  for (let index = 0; index < points.length; index++) {
    pathData += `${index === 0 ? 'M' : 'L'}${points[index].x} ${points[index].y}`;
  }
  return pathData;
}
