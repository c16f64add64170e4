export const recordings = {
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },
  size: { kilobytes: '{{value}} kB', megabytes: '{{value}} MB', gigabytes: '{{value}} GB' },
  gLoad: '{{value}} g',
  inProgress: 'Recording',
  stopReason: {
    user: 'Stopped by you',
    gLimit: 'G limit',
    lowStorage: 'Storage low',
    appTerminated: 'Interrupted',
    writeFailure: 'Interrupted: write failed',
  },
} as const;
