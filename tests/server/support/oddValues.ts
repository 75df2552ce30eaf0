import fc from 'fast-check';

/** `FUZZ_SEED` and `FUZZ_RUNS` search further than the usual run. */
export const fuzzing = (numRuns: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? numRuns),
  // Each run changes the server, so a shrunk case would not replay.
  endOnFailure: true,
});

export const oddText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'As\0ha Devi',
      '\ud800',
      'Asha\udfff',
      '\u202eAsha',
      'अाशा ५',
      'x'.repeat(2001),
    ],
    ...[
      '__proto__',
      'constructor',
      'toString',
      'hasOwnProperty',
      "'; --",
      '%',
      '{{x}} $t(invalid)',
    ],
    ...['0000-00-00', '2027-02-30', '9999-12-31', '1900-01-01', '1e999', '-1', '9'.repeat(25)],
  ),
  fc.string({unit: 'binary'}),
);

const oddNumber = fc.constantFrom(
  ...[0, -1, 0.001, 0.1 + 0.2, 5e-324, 1e9, 2 ** 31, 8.64e15 + 1, 2 ** 53 - 1, 2 ** 63, 1e308],
);

export const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom<unknown>(undefined, null, true, [], [[['\0']]], {toString: 1, valueOf: 1}),
  fc.constant(JSON.parse('{"__proto__": {"polluted": true}}')),
  fc.jsonValue({maxDepth: 2}),
);
