import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NO_GPS_VALUES } from '../../dev/fakes/writeSyntheticRecording';
import { advanceTime, renderApp } from '../support/renderApp';
import { openRecordings, pressButton } from '../support/userActions';
import { renderWithRecording } from './openDebrief';

const FLIGHT = {
  durationS: 20,
  audioSpansMs: [
    [0, 5000],
    [9000, 20_000],
  ],
};

async function openExportSheet(definition = FLIGHT) {
  const rendered = await renderWithRecording(definition);
  await openRecordings();
  pressButton('Share Local flight');
  return rendered;
}

async function chooseOption(name) {
  pressButton(name);
  await advanceTime(0.25);
}

test('shares each file and format', async () => {
  const { services } = await openExportSheet();
  for (const name of [/^Flight data/, /^Cockpit audio, part 2/, /^Garmin/, /^KML/, /^GPX/]) {
    await chooseOption(name);
  }
  const { sharedFiles } = services.sharing;
  expect(sharedFiles.map(({ uri, mimeType }) => [uri.split('/').at(-1), mimeType])).toEqual([
    ['2027-01-09 174200Z.csv', 'text/csv'],
    ['2027-01-09 174200Z audio 2.aac', 'audio/aac'],
    ['2027-01-09 1742Z Local flight G1000.csv', 'text/csv'],
    ['2027-01-09 1742Z Local flight.kml', 'application/vnd.google-earth.kml+xml'],
    ['2027-01-09 1742Z Local flight.gpx', 'application/gpx+xml'],
  ]);
});

test('opens one share sheet for two quick taps', async () => {
  const { services } = await openExportSheet();
  pressButton(/^Flight data/);
  await chooseOption(/^Flight data/);
  expect(services.sharing.sharedFiles).toHaveLength(1);
});

test.each(['Cancel', 'Close'])('shares nothing after %s', async (buttonName) => {
  const { services } = await openExportSheet();
  pressButton(/^GPX/);
  await chooseOption(buttonName);
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('explains why a recording without positions has no track to export', async () => {
  await openExportSheet({ durationS: 5, changeRow: () => NO_GPS_VALUES });
  await chooseOption(/^KML/);
  expect(screen.getByText(/^GPS gave no position .* no track to export/)).toBeOnTheScreen();
});

test('shows a failure to write the file', async () => {
  const { services } = await openExportSheet();
  services.temporaryFiles.shouldFailWrites = true;
  await chooseOption(/^GPX/);
  expect(screen.getByText(/Check the free storage/)).toBeOnTheScreen();
});

test('offers the audio of a recording whose CSV file was deleted', async () => {
  const { services, recording } = await renderWithRecording(FLIGHT);
  services.documentFiles.remove(recording.dataFilePath);
  await openRecordings();
  pressButton('Share Local flight');
  expect(screen.getByRole('button', { name: /^Cockpit audio, part 1/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Flight data|GPX)/ })).toBeNull();
});

test('offers the audio of a recording whose metadata file was deleted', async () => {
  const { services, recording } = await renderWithRecording(FLIGHT);
  services.documentFiles.remove(recording.dataFilePath.replace('.csv', '.jsonl'));
  await openRecordings();
  pressButton(/^Share/);
  await chooseOption(/^Cockpit audio, part 2/);
  expect(services.sharing.sharedFiles[0].text).toBe('audio 2');
});

test('removes earlier exports at launch', async () => {
  const services = createFakeServices('parked');
  services.temporaryFiles.setFile('exports/1/flight.gpx', '');
  await renderApp({ services });
  expect(services.temporaryFiles.listFilePaths()).toEqual([]);
});
