export const OPPONENTS = [
  'Northside Rovers',
  'Canal Street',
  'Harbour Town',
  'St Mary’s',
  'Mill Lane',
  'Eastfield Athletic',
  'Old Park',
  'Atlético Riverside',
  'Station Road',
  'Westgate United',
  'Quarry Hill',
];

export const GOALS = [
  'Win my first three duels',
  'Check my shoulder before every pass',
  'Play forward when it’s on',
  'Talk to the back four all game',
  'Get two shots on target',
  'Track my runner every time',
];

export const WENT_WELL_NOTES = [
  'Kept it simple under pressure and switched play early.',
  'Talked to the back four all game.',
  'Two key passes from the half turn.',
  'Slow start, better after the break.',
  'Won most of my headers and the second balls after them.',
  'Stayed calm after a mistake and asked for the next ball.',
];

export const IMPROVE_NOTES = [
  'Check my shoulder before receiving',
  'Use my left foot for the easy pass',
  'Get goal side sooner when we lose it',
  'Keep my first touch out of my feet',
  'Call earlier so the pass comes in time',
];
