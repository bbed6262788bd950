import { formatTimestamp, MINUTE_MS } from '@headland/contract';
import { planLateFixes, planNewFixes } from '../../src/telemetry/positionPlanner';

const STOPPED = { sogKn: 0 };

/** Builds a fix `northNm` north of the equator. By default it makes 12 kn, or 1 NM in 5 minutes. */
const buildFix = (minute, northNm, fields) => ({
  at: formatTimestamp(minute * MINUTE_MS),
  atMs: minute * MINUTE_MS,
  lat: northNm / 60,
  lon: 0,
  sogKn: 12,
  cogDeg: 0,
  headingDeg: 0,
  suspect: false,
  ...fields,
});

const formatVerdicts = fixes => fixes.map(({ suspect }) => (suspect ? 'S' : 'T')).join('');

test.each([
  ['the first fix is trusted', 'T', [[0, 500]]],
  [
    '59 kn is plausible',
    'TT',
    [
      [0, 0],
      [60, 59],
    ],
  ],
  [
    '61 kn is suspect',
    'TS',
    [
      [0, 0],
      [60, 61],
    ],
  ],
  [
    'a jump of under a mile is noise',
    'TT',
    [
      [0, 0],
      [0.05, 0.9],
    ],
  ],
  [
    'crossing 180° is no jump',
    'TT',
    [
      [0, 0, { lon: 179.99 }],
      [5, 0, { lon: -179.99 }],
    ],
  ],
  [
    'one stray fix costs only itself',
    'TST',
    [
      [0, 0],
      [1, 300],
      [2, 0.4],
    ],
  ],
  [
    'time does not make a steady false position plausible',
    'TSSS',
    [
      [0, 0],
      [1, -30, STOPPED],
      [60, -30, STOPPED],
      [300, -30, STOPPED],
    ],
  ],
  [
    'nor does the dead-reckoned position passing through it',
    'TSS',
    [
      [0, 0],
      [1, 24],
      [120, 24],
    ],
  ],
  [
    'a jump back to the dead-reckoned position restores trust',
    'TSST',
    [
      [0, 0],
      [1, 300],
      [120, 300],
      [121, 25],
    ],
  ],
  [
    'a jump to the last trusted position, long left behind, does not',
    'TSSS',
    [
      [0, 0],
      [1, 300],
      [120, 300],
      [121, 0],
    ],
  ],
  [
    'a return during a gap in the data restores trust',
    'TST',
    [
      [0, 0],
      [1, -20, STOPPED],
      [120, 24],
    ],
  ],
  [
    'a return without speed or course restores trust',
    'TST',
    [
      [0, 0, { sogKn: null, cogDeg: null }],
      [1, 300],
      [60, -15],
    ],
  ],
  [
    'six hours of agreeing fixes restore trust',
    'TSSST',
    [
      [0, 0],
      [1, 300],
      [181, 336],
      [360, 372],
      [361, 372],
    ],
  ],
  [
    'a further jump restarts the six hours',
    'TSSSST',
    [
      [0, 0],
      [1, 300],
      [60, 900],
      [361, 900],
      [419, 900],
      [420, 900],
    ],
  ],
])('newest fixes: %s', (_, expectedVerdicts, rows) => {
  const { planned } = planNewFixes(
    rows.map(row => buildFix(...row)),
    { newest: undefined, suspicion: null },
  );
  expect(formatVerdicts(planned)).toBe(expectedVerdicts);
});

const SUSPECT = { suspect: true };

test.each([
  [
    'between two trusted fixes is trusted',
    'T',
    [30, 6],
    [
      [0, 0],
      [60, 12],
    ],
  ],
  [
    'out of reach of its neighbours is suspect',
    'S',
    [30, 300],
    [
      [0, 0],
      [60, 12],
    ],
  ],
  ['before the first stored fix is judged against that', 'S', [59, 300], [[60, 12]]],
  [
    'beside a suspect fix is suspect too',
    'S',
    [599, 300],
    [
      [0, 0],
      [600, 300, SUSPECT],
    ],
  ],
  [
    'just before a false track begins is trusted',
    'T',
    [59, 12],
    [
      [0, 0],
      [60, 300, SUSPECT],
    ],
  ],
  [
    'after a stray fix is trusted',
    'T',
    [2, 0.4],
    [
      [0, 0],
      [1, 300, SUSPECT],
      [60, 900, SUSPECT],
    ],
  ],
  [
    'between two false tracks is suspect',
    'S',
    [2, 600],
    [
      [0, 0],
      [1, 300, SUSPECT],
      [60, 900, SUSPECT],
    ],
  ],
])('a back-filled fix %s', (_, expectedVerdict, row, storedRows) => {
  const planned = planLateFixes(
    [buildFix(...row)],
    storedRows.map(stored => buildFix(...stored)),
  );
  expect(formatVerdicts(planned)).toBe(expectedVerdict);
});
