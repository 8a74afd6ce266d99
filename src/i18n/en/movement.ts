/**
 * The clauses of a suggested text. `direction` is "left" or "right". `at` is a location such as
 * "at B", and is empty where the letter is implied.
 */
export const movement = {
  enter: 'enter at A',
  centerLine: 'down the centre line %{at}',
  quarterLine: 'down the quarter line %{at}',
  changeRein: 'change rein %{at}',
  diagonal: 'along the diagonal %{at}',
  across: 'across the arena %{at}',
  turn: 'turn %{direction} %{at}',
  returnToTrack: 'return to the track at %{last}',
  toCenterLine: 'to the centre line at %{last}',
  joinTrack: 'track %{direction} %{at}',
  followTrack: 'follow the track',
  circle: 'circle %{direction} %{diameterM} m %{at}',
  halfCircle: 'half circle %{direction} %{diameterM} m %{at}',
  serpentine:
    'serpentine of %{loopCount} loops %{at} %{width}, starting %{direction}',
  deviation: '%{depthM} m deviation %{at}',
  halt: 'halt %{at}',
  reinBack: 'rein back %{at}',
  atMarker: 'at %{last}',
  loop: 'loop from %{first} back to %{last}',
  betweenMarkers: 'from %{first} to %{last}',
  throughMarkers: 'from %{first} through %{middle} to %{last}',

  quarterLines: 'between the quarter lines',
  twice: '%{clause}, twice',
  repeated: '%{clause}, %{repeatCount} times',
  at: 'at %{letter}',
  between: 'between %{first} and %{second}',
  upTo: '%{clause} to %{location}',
};
