const STATES_BY_TONE = {
  blue: ['open', 'scheduled', 'identified', 'submitted', 'assignment'],
  amber: ['in_progress', 'preparing', 'expiring', 'today', 'high', 'pending', 'due_soon', 'fair'],
  green: ['resolved', 'completed', 'won', 'accepted', 'valid', 'active', 'pass', 'good'],
  red: ['overdue', 'urgent', 'expired', 'failed', 'fail', 'poor'],
};

// On the Board, red and amber are kept for what needs its reader.
const BOARD_TONES = {
  needsCover: 'red',
  noStart: 'red',
  unfinished: 'amber',
  overrunning: 'amber',
  toCheck: 'amber',
  underWay: 'blue',
  done: 'green',
};

/** The colour family for a status, stage, priority or other state. */
export const toneOf = (state) =>
  Object.keys(STATES_BY_TONE).find((tone) => STATES_BY_TONE[tone].includes(state)) ??
  BOARD_TONES[state] ??
  'grey';
