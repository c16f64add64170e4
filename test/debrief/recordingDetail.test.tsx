import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { NO_GPS_VALUES } from '../../dev/fakes/writeSyntheticRecording';
import {
  INCLUDE_HIDDEN,
  isDrawn,
  readAnimatedText,
  readAttitude,
  readTransform,
} from '../support/readPanel';
import { advanceTime } from '../support/renderApp';
import { openRecordings, pressButton, selectOption } from '../support/userActions';
import {
  dragTimeline,
  layOutViews,
  openDebrief,
  openDetail,
  renderWithRecording,
} from './openDebrief';

const mockOnCommit = jest.fn();

jest.mock('../../src/components/debrief/DebriefView', () => {
  const { Profiler } = jest.requireActual('react');
  const { DebriefView } = jest.requireActual('../../src/components/debrief/DebriefView');
  return {
    DebriefView: (props) => (
      <Profiler id="debrief" onRender={mockOnCommit}>
        <DebriefView {...props} />
      </Profiler>
    ),
  };
});

const STEEP_TURN_VALUES = { rollDeg: -48, gpsAltM: 1524, iasEstKt: 130, gLoad: 1.5 };
const FLIGHT = {
  durationS: 100,
  changeRow: (t) => (t >= 40_000 && t < 60_000 ? STEEP_TURN_VALUES : {}),
  audioSpansMs: [[0, 100_000]],
};

function getReplayElement(testID) {
  return within(screen.getByTestId('replay-display')).getByTestId(testID, INCLUDE_HIDDEN);
}

function readElapsedTime() {
  return readAnimatedText(screen.getByTestId('replay-elapsed', INCLUDE_HIDDEN));
}

async function playFor(durationS) {
  pressButton('Play');
  await advanceTime(durationS);
}

describe('the summary', () => {
  test("shows the flight's figures", async () => {
    await openDebrief(FLIGHT);
    for (const text of [
      '2 min',
      '2.8 NM',
      '5000 ft',
      '130 kt',
      '48° L',
      '1.5 g',
      'Stopped by you',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("uses the pilot's units", async () => {
    await openDebrief(FLIGHT, { settings: { units: 'm_kmh' } });
    for (const text of ['5.1 km', '1524 m', '241 km/h']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('moves the replay to a peak', async () => {
    await openDebrief(FLIGHT);
    pressButton('Steepest bank: 48° L');
    await advanceTime(0.05);
    expect(readElapsedTime()).toBe('0:40');
  });
});

describe('the replay', () => {
  test('shows the recorded values at the scrubbed position, and leaves the live panel alone', async () => {
    await openDebrief(FLIGHT);
    await dragTimeline(0.5);
    expect(readAnimatedText(getReplayElement('speed-readout'))).toBe('130');
    expect(readAnimatedText(getReplayElement('altitude-readout'))).toBe('5000');
    expect(readTransform(getReplayElement('horizon'), 'rotate')).toBeCloseTo(48, 0);
    expect(Math.abs(readAttitude().rollDeg)).toBeLessThan(1);
  });

  test('moves with an accessibility action', async () => {
    await openDebrief(FLIGHT);
    const timeline = screen.getByRole('slider', { name: 'Replay position' });
    fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(timeline).toHaveAccessibilityValue({ text: '0:05 of 1:40' });
  });

  test('plays at the chosen speed', async () => {
    await openDebrief({ durationS: 100 });
    pressButton('Replay speed, 1×');
    await playFor(2.25);
    expect(readElapsedTime()).toBe('0:04');
  });

  test('plays without rendering', async () => {
    await openDebrief(FLIGHT);
    await playFor(0.5);
    mockOnCommit.mockClear();
    await advanceTime(2);
    expect(readElapsedTime()).toBe('0:02');
    expect(mockOnCommit).not.toHaveBeenCalled();
  });

  test('pauses when the export sheet opens', async () => {
    const { services } = await openDebrief(FLIGHT);
    await playFor(1);
    pressButton('Share this recording');
    expect(services.audioPlayer.currentPlayback).toBeNull();
  });

  test('pauses when the app goes to the background', async () => {
    const { services } = await openDebrief(FLIGHT);
    await playFor(1);
    expect(services.audioPlayer.currentPlayback).not.toBeNull();
    await act(async () => services.system.setForeground(false));
    expect(services.audioPlayer.currentPlayback).toBeNull();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('stops its audio when the pilot returns to the panel', async () => {
    const { services } = await openDebrief(FLIGHT);
    await playFor(1);
    pressButton('Panel');
    await advanceTime(0.25);
    expect(services.audioPlayer.currentPlayback).toBeNull();
  });

  test('is silent during a recording, which keeps its microphone', async () => {
    const { services } = await renderWithRecording(FLIGHT);
    pressButton('Start recording');
    await advanceTime(0.25);
    await openRecordings();
    await openDetail();
    await playFor(1);
    expect(screen.getByText('Muted while recording')).toBeOnTheScreen();
    expect(services.audioPlayer.currentPlayback).toBeNull();
    expect(services.audioRecorder.isMicrophoneInUse).toBe(true);
  });
});

describe('an interrupted recording', () => {
  const BROKEN_FLIGHT = {
    durationS: 100,
    stopReason: 'appTerminated',
    changeRow: (t) => {
      if (t >= 10_000 && t < 30_000) return null;
      return t >= 40_000 && t < 60_000 ? { rollDeg: null, pitchDeg: null } : {};
    },
    events: [
      { type: 'attitude', t: 40_000, status: 'failed', reason: 'deviceMoved' },
      { type: 'attitude', t: 60_000, status: 'degraded', reason: 'converging' },
    ],
  };

  test.each([
    [0.2, 'Gap in the recording'],
    [0.5, 'The device was moved'],
  ])('has no horizon at %d: %s', async (fraction, cause) => {
    await openDebrief(BROKEN_FLIGHT);
    await dragTimeline(fraction);
    expect(isDrawn(getReplayElement('attitude'))).toBe(false);
    expect(screen.getByText(cause, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('keeps a degraded horizon, with its flag', async () => {
    await openDebrief(BROKEN_FLIGHT);
    await dragTimeline(0.8);
    expect(isDrawn(getReplayElement('attitude'))).toBe(true);
    expect(within(screen.getByTestId('replay-display')).getByText('CROSS-CHECK')).toBeOnTheScreen();
  });

  test('names its spans beside the plots', async () => {
    await openDebrief(BROKEN_FLIGHT);
    await selectOption('Plots');
    await layOutViews();
    for (const text of ['Gap', 'No attitude', 'Cross-check']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

test('explains a missing ground track', async () => {
  await openDebrief({ durationS: 10, changeRow: () => NO_GPS_VALUES });
  await selectOption('Track');
  expect(screen.getByText('GPS gave no position during this recording.')).toBeOnTheScreen();
});

describe('opening', () => {
  test('can be cancelled', async () => {
    const { services } = await renderWithRecording(FLIGHT);
    await openRecordings();
    const readBytes = jest.spyOn(services.documentFiles, 'readBytes');
    pressButton(/^Local flight/);
    pressButton('Cancel');
    await advanceTime(0.25);
    expect(screen.getByRole('heading', { name: 'Recordings' })).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('names the line and the value that a spreadsheet has changed', async () => {
    await openDebrief({ durationS: 1, changeRow: (t) => (t === 200 ? { lat: 37461100 } : {}) });
    expect(
      screen.getByText(/^Line 4 .* “37461100.000000” for lat, outside -90 to 90/),
    ).toBeOnTheScreen();
  });

  test('can be tried again after a read failure', async () => {
    const { services } = await renderWithRecording(FLIGHT);
    await openRecordings();
    services.documentFiles.shouldFailReads = true;
    await openDetail();
    services.documentFiles.shouldFailReads = false;
    pressButton('Try again');
    await advanceTime(0.25);
    expect(screen.getByText('REPLAY')).toBeOnTheScreen();
  });
});
