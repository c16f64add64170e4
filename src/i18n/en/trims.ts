export const trims = {
  title: 'Quick trims',
  undo: 'Undo',
  decrease: 'Decrease {{name}}',
  increase: 'Increase {{name}}',
  pitchZero: {
    label: 'Pitch zero',
    total: 'total {{angle}}',
    zeroed: 'Pitch zeroed',
    zeroedInBank: 'Pitch zeroed in a bank',
    zeroedInClimb: 'Pitch zeroed in a climb',
    zeroedInDescent: 'Pitch zeroed in a descent',
    unavailable: 'Pitch cannot be zeroed without a horizon',
    inverted: 'Pitch cannot be zeroed upside down',
  },
  magneticOffset: 'Magnetic heading offset',
  reset: { label: 'Reset all', done: 'All trims reset' },
  rollCorrection: {
    label: 'Level roll correction',
    start: 'Start',
    done: 'Done',
    confirm: {
      title: 'Place device flat and level',
      message: 'Lay it face up where it cannot rock. The measurement takes 3\u00a0s.',
    },
    measuring: { title: 'Measuring', message: 'Keep your hands off the device.' },
    stored: {
      title: 'Roll corrected by {{angle}}',
      message: 'The correction follows the device into its mount.',
    },
    moved: {
      title: 'The device moved',
      message: 'Nothing was stored. Let it rest, then try again.',
    },
    notLevel: {
      title: 'The device is not level',
      message: 'It tilts more than {{limitDeg}}°, so nothing was stored.',
    },
    noData: {
      title: 'No data from the accelerometer',
      message: 'Nothing was stored. Keep the app open while it measures.',
    },
    inFlight: {
      title: 'Not possible in flight',
      message: 'Nothing was stored. Correct the roll on the ground, with the device at rest.',
    },
  },
} as const;
