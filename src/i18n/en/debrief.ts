export const debrief = {
  title: 'Recording',
  loading: 'Opening the recording…',
  deleted: { title: 'This recording has been deleted', action: 'Back to Recordings' },
  failedTitle: 'This recording cannot be opened',
  views: { label: 'View', summary: 'Summary', plots: 'Plots', track: 'Track' },

  summary: {
    duration: 'Duration',
    distance: 'Distance',
    altitude: 'Highest altitude',
    speed: 'Highest speed',
    bank: 'Steepest bank',
    gLoad: 'Peak G',
    figureLabel: '{{name}}: {{value}}',
    seekHint: 'Moves the replay to that moment',
  },
  valueWithUnit: '{{value}} {{unit}}',
  bank: { left: '{{degrees}}° L', right: '{{degrees}}° R', level: '0°' },

  plots: {
    label: 'Position on the plots',
    altitude: 'Altitude',
    speed: 'Speed',
    bank: 'Bank',
    gLoad: 'G load',
    noValues: 'Not recorded',
    bankTick: { left: '{{degrees}} L', right: '{{degrees}} R', level: '0' },
    spans: { gap: 'Gap', noAttitude: 'No attitude', degradedAttitude: 'Cross-check' },
  },

  track: {
    label: 'Ground track',
    north: 'N',
    noPositions: {
      title: 'No ground track',
      message: 'GPS gave no position during this recording.',
    },
  },

  replay: {
    label: 'REPLAY',
    position: 'Replay position',
    positionValue: '{{elapsed}} of {{duration}}',
    time: 'Recorded time',
    play: 'Play',
    pause: 'Pause',
    skipBack: 'Back {{seconds}} seconds',
    skipForward: 'Forward {{seconds}} seconds',
    rate: '{{rate}}×',
    rateLabel: 'Replay speed, {{rate}}×',
    noAttitude: 'NO ATTITUDE',
    gap: { title: 'NO DATA', cause: 'Gap in the recording' },
    failureCauses: {
      noGyroData: 'No data from the gyro',
      noAccelerometerData: 'No data from the accelerometer',
      frozenSensor: 'A sensor was stuck',
      deviceMoved: 'The device was moved',
      realigning: 'It was realigning',
    },
    audio: {
      available: 'Cockpit audio',
      notRecorded: 'No audio',
      betweenSegments: 'No audio here',
      mutedByRate: 'Muted above 2×',
      mutedByRecording: 'Muted while recording',
      failed: 'Audio did not play',
    },
  },

  export: {
    title: 'Share recording',
    action: 'Share this recording',
    inProgress: 'Stop the recording on the panel, then share it.',
    formats: {
      g1000: { title: 'Garmin G1000 CSV', description: 'For ForeFlight and CloudAhoy' },
      kml: { title: 'KML', description: '3D flight, for Google Earth' },
      gpx: { title: 'GPX', description: 'Track, for logbooks and maps' },
    },
    data: { title: 'Flight data', description: 'CSV, 10 rows a second · {{size}}' },
    audio: {
      title: 'Cockpit audio',
      partTitle: 'Cockpit audio, part {{number}}',
      description: 'From {{start}} · {{size}}',
      none: 'This recording has no audio',
    },
    missingData: 'The file has been deleted',
    preparing: 'Preparing {{format}}…',
    failedTitle: 'Not shared',
    failed: 'The file could not be made or shared. Check the free storage and try again.',
    chooseAgain: 'Choose another',
  },

  problems: {
    readFailure: 'Its files could not be read. Try again, or restart the device.',
    missingFile:
      'Its CSV file has been deleted or renamed. Put it back in Files. Any audio can still be shared.',
    tooLarge: 'Its CSV file is larger than 100 MB. Share it and open it on a computer.',
    noRows: 'It ended before any flight data was saved. Any audio can still be shared.',
    noPositions:
      'GPS gave no position during this recording, so there is no track to export. You can still share its original files.',
    notCsv: 'Line {{lineNumber}} of its data file is not CSV. Save the file again as CSV (UTF-8).',
    missingColumn:
      'Line {{lineNumber}} of its CSV file has no column “{{column}}”. Keep the original column names on the first line, and save it as CSV (UTF-8).',
    duplicateColumn:
      'Line {{lineNumber}} of its CSV file has the column “{{column}}” twice. Remove or rename one.',
    fieldCount:
      'Line {{lineNumber}} of its CSV file has {{actualCount}} values instead of {{expectedCount}}. Correct or delete that line.',
    unmatchedQuote:
      'Line {{lineNumber}} of its CSV file has an unmatched quotation mark. Remove the mark.',
    notNumber:
      'Line {{lineNumber}} of its CSV file has “{{value}}” for {{column}}. Enter a plain number, with no unit or thousands separator, or delete that line.',
    ambiguousNumber:
      'Line {{lineNumber}} of its CSV file has “{{value}}” for {{column}}, which can be read in two ways. Save it with no thousands separator and at most two decimals there.',
    outOfRange:
      'Line {{lineNumber}} of its CSV file has “{{value}}” for {{column}}, outside {{minimum}} to {{maximum}}. Check that its decimal point is still there.',
    timeOrder:
      'Line {{lineNumber}} of its CSV file goes back in time, to {{value}}. Sort the rows by column t.',
  },
} as const;
