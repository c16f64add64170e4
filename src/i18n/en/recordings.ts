export const recordings = {
  title: 'Recordings',
  defaultName: 'Flight',
  defaultNameNearAirport: 'Flight near {{ident}}',
  recoveredName: 'Recovered flight',

  start: 'Start recording',
  stop: 'Stop recording',
  audioMissing: 'Audio not recorded',
  allowLocation: 'Allow',
  refused: {
    locationDenied: 'Recording needs location permission',
    locationOff: 'Recording needs location. Switch it on in the system settings.',
    lowStorage: 'Cannot record: less than 100 MB of storage is free',
    startFailed: 'Recording could not start. Check the storage and try again.',
  },
  stopped: {
    user: 'Recording saved',
    gLimit: 'Recording stopped and saved: G limit exceeded',
    lowStorage: 'Recording stopped and saved: less than 100 MB of storage is free',
    appTerminated: 'Recording interrupted',
    writeFailure: 'Recording interrupted: the device could not write to storage',
  },

  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },
  size: {
    kilobytes: '{{value}}\u00a0kB',
    megabytes: '{{value}}\u00a0MB',
    gigabytes: '{{value}}\u00a0GB',
  },
  gLoad: '{{value}} g',
  peak: 'Peak',
  utcTime: '{{time}} UTC',
  today: 'Today',
  yesterday: 'Yesterday',
  withAudio: 'With audio',
  inProgress: 'Recording',
  saving: 'Saving…',
  stopReason: {
    user: 'Stopped by you',
    gLimit: 'G limit',
    lowStorage: 'Storage low',
    appTerminated: 'Interrupted',
    writeFailure: 'Interrupted: write failed',
  },

  empty: {
    title: 'No recordings yet — tap the red circle on the panel',
    message: 'Levelwing then saves your track, attitude and cockpit audio on this device.',
  },
  loading: 'Looking for recordings…',
  readFailure: {
    title: 'Recordings could not be read',
    partialTitle: 'Some recordings could not be read',
    message: 'Nothing has been deleted. Try again, or restart the device.',
  },
  filesHint: 'Every recording is also in the Files app, under Levelwing.',

  shareAction: 'Share {{name}}',
  rename: {
    action: 'Rename {{name}}',
    title: 'Rename recording',
    field: 'Name',
    save: 'Save',
    emptyName: 'Type a name for this recording.',
    failed: 'Not renamed: the device could not write to storage. Try again.',
    unsaved: 'The new name is not saved yet.',
    discard: 'Discard',
  },
  delete: {
    action: 'Delete {{name}}',
    title: 'Delete recording?',
    message: 'Its flight data and audio will be removed, also from Files. This cannot be undone.',
    confirm: 'Delete',
    done: 'Recording deleted',
    failed: 'Some of its files could not be deleted. Try again.',
  },

  copies: {
    choose: 'Choose folder',
    change: 'Change folder',
    decline: 'Not now',
    inFlight: 'You can choose a folder after landing.',
    pickerFailed: 'The folder could not be opened. Choose another one.',
    off: {
      title: 'Keep copies in Files?',
      message: 'Android hides an app’s own files. Choose a folder for a copy of each recording.',
    },
    copying: {
      title: 'Copying…',
      message: 'Your recordings are being copied to the folder that you chose.',
    },
    current: {
      title: 'Copies in Files are up to date',
      message: 'Each recording is in the folder that you chose. Rename and delete apply there too.',
    },
    revoked: {
      title: 'Copies in Files have stopped',
      message:
        'The folder was removed, or access to it was withdrawn. Your recordings are safe here.',
    },
    failed: {
      title: 'A copy could not be made',
      message: 'Free some storage and try again. Your recordings are safe here.',
    },
  },
} as const;
