import { captureState } from '../support/captureState';
import { pressButtons } from '../support/pressButtons';
import { advanceTime, openPanel } from '../support/preview';

const OPEN_RECORDINGS = ['Settings', /^Recordings/];

/** The scenario of each state, and the buttons that lead to it from the panel. */
const STATES = {
  recordings: ['sampleRecordings', ...OPEN_RECORDINGS],
  'recordings-empty': ['track360', ...OPEN_RECORDINGS],
  'recordings-error': ['unreadableRecordings', ...OPEN_RECORDINGS],
  'recordings-in-progress': ['sampleRecordings', 'Start recording', ...OPEN_RECORDINGS],
  'recordings-rename': ['sampleRecordings', ...OPEN_RECORDINGS, 'Rename Steep turns'],
  'recordings-delete': ['sampleRecordings', ...OPEN_RECORDINGS, 'Delete Steep turns'],
  'recordings-copy-offer': ['androidRecordings', ...OPEN_RECORDINGS],
  'recordings-copy-current': ['androidRecordings', ...OPEN_RECORDINGS, 'Choose folder'],
  'recordings-copy-revoked': ['androidRevoked', ...OPEN_RECORDINGS, 'Choose folder'],
  'recording-without-audio': ['microphoneDenied', 'Start recording'],
  'recording-needs-location': ['locationDenied', 'Start recording'],
};

for (const [stateName, [scenario, ...buttonNames]] of Object.entries(STATES)) {
  captureState(stateName, async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { colorMode } });
    await pressButtons(page, ...buttonNames);
  });
}

captureState('recording-g-limit', async (page, colorMode) => {
  await openPanel(page, { scenario: 'gSpike', settings: { colorMode } });
  await pressButtons(page, 'Start recording');
  while (!(await page.getByText(/G limit exceeded/).isVisible())) await advanceTime(page, 1);
});

captureState('recordings-rename-unsaved', async (page, colorMode) => {
  await openPanel(page, { scenario: 'sampleRecordings', settings: { colorMode } });
  await pressButtons(page, ...OPEN_RECORDINGS, 'Rename Steep turns');
  await page.getByLabel('Name', { exact: true }).fill('Steep turns before the skill test');
  await pressButtons(page, 'Close');
});
