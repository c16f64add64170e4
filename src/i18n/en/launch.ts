export const launch = {
  disclaimer: {
    tagline: 'A backup for the day an instrument fails.',
    accept: 'I understand',
    permissions: 'Next, the device asks for location, motion and the microphone.',
  },
  notices: {
    reference: {
      title: 'For reference only',
      message:
        'Not certified, and not fit to be a primary instrument. Map and airport data may be wrong.',
    },
    mounting: {
      title: 'Mount it firmly',
      message:
        'On the panel or glare shield, facing straight back. Engine vibration makes it less accurate.',
    },
    offline: {
      title: 'Works offline',
      message: 'No account and no network. Recordings are saved on this device.',
    },
  },
  alignment: {
    title: 'Hold the device still',
    instruction: 'In flight, keep the wings as level as you can.',
    progress: 'Alignment',
    remaining: '{{seconds}} s',
    motionWarning: 'Motion detected — alignment may be off',
    restart: 'Start again',
    nose: 'Nose',
    noseInstruction: 'Tap the arrow until it points to the aircraft’s nose.',
    rotateNose: 'Turns the arrow clockwise',
    noseDirections: {
      up: 'Nose points up',
      right: 'Nose points right',
      down: 'Nose points down',
      left: 'Nose points left',
    },
  },
  rotation: { question: 'Is the screen upside down?', action: 'Turn screen' },
  status: {
    mount: {
      upright: 'Mount: upright',
      flat: 'Mount: flat',
      waiting: 'Mount: checking',
    },
    vibration: { low: 'Vibration: low', high: 'Vibration: high' },
    noGyroData: 'Gyro: no data',
    noAccelerometerData: 'Accelerometer: no data',
    gps: {
      accuracy: 'GPS: {{accuracyM}} m',
      searching: 'GPS: searching',
      undetermined: 'GPS: not allowed',
      denied: 'GPS: not allowed',
      approximate: 'GPS: precise location off',
      servicesOff: 'GPS: location off',
    },
    barometer: {
      ready: 'Barometer: ready',
      waiting: 'Barometer: checking',
      unavailable: 'Barometer: none',
    },
  },
} as const;
