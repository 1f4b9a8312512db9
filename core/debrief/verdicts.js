/** Every verdict with its grade, in the order in which an athlete should hear of them. */
export const GRADES = {
  muchTooHard: 'wrong',
  tooHard: 'off',
  hardInParts: 'off',
  hardBetween: 'off',
  legMissing: 'off',
  incomplete: 'off',
  short: 'off',
  noRepeats: 'off',
  tooEasy: 'off',
  aboveEstimate: 'off',
  long: 'off',
  belowEstimate: 'open',
  unsure: 'open',
  unmeasured: 'open',
  byFeel: 'right',
  onTarget: 'right',
  gentle: 'right',
};

export const rank = ({ verdict }) => Object.keys(GRADES).indexOf(verdict);
