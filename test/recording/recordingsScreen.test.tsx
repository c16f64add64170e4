import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { writeSyntheticRecording } from '../../dev/fakes/writeSyntheticRecording';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createAppRuntime } from '../../src/runtime/appRuntime';
import { RecordingsScreen } from '../../src/screens/RecordingsScreen';
import { advanceTime, waitForAlignment } from '../support/renderApp';
import { pressButtons } from '../support/userActions';
import {
  ANDROID,
  createServicesWithRecordings,
  CRUISING,
  installFakeClock,
  PARKED,
} from './recordingHarness';

const Stack = createNativeStackNavigator();

installFakeClock();

/** Renders the screen alone, without the screens that precede it in the app. */
async function renderRecordingsScreen(services) {
  const runtime = createAppRuntime(services);
  runtime.recordings.start();
  // The flight phase counts as flight until the sensors show otherwise.
  runtime.flightSession.startAlignment();
  await waitForAlignment();
  render(
    <RuntimeContext value={runtime}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Recordings" component={RecordingsScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeContext>,
  );
  await advanceTime(0.1);
}

test('a recording deleted in the Files app leaves the list on return to the app', async () => {
  const services = createServicesWithRecordings(['Circuits']);
  await renderRecordingsScreen(services);
  services.documentFiles.remove('2027-01-10 1605Z Circuits');
  await act(async () => services.system.setForeground(true));
  expect(screen.getByText(/^No recordings yet/)).toBeOnTheScreen();
});

test('unreadable storage shows an error that a retry clears', async () => {
  const services = createServicesWithRecordings(['Circuits']);
  services.documentFiles.shouldFailReads = true;
  await renderRecordingsScreen(services);
  expect(screen.getByText('Recordings could not be read')).toBeOnTheScreen();

  services.documentFiles.shouldFailReads = false;
  await pressButtons('Try again');
  expect(screen.getByText('Circuits')).toBeOnTheScreen();
});

test('the list is loading, not empty, until the index has been read', async () => {
  const services = createFakeServices(PARKED);
  services.keyValueStorage.getItem = () => new Promise(() => {});
  await renderRecordingsScreen(services);
  expect(screen.getByText('Looking for recordings…')).toBeOnTheScreen();
});

test('a failed delete says so and keeps the recording', async () => {
  const services = createServicesWithRecordings(['Circuits']);
  await renderRecordingsScreen(services);
  services.documentFiles.shouldFailWrites = true;
  await pressButtons('Delete Circuits', 'Delete');
  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  expect(services.documentFiles.listFilePaths()).toHaveLength(3);
});

test('a long list renders only its first rows, newest first', async () => {
  const services = createFakeServices(PARKED);
  for (let index = 0; index < 60; index++) {
    const startedAt = new Date(Date.UTC(2026, 5, 1 + index)).toISOString();
    writeSyntheticRecording(services.documentFiles, {
      name: `Lesson ${index}`,
      startedAt,
      durationS: 0,
    });
  }
  await renderRecordingsScreen(services);

  const names = screen.getAllByText(/^Lesson/);
  expect(names[0]).toHaveTextContent('Lesson 59');
  expect(names.length).toBeLessThan(15);
});

describe('rename', () => {
  async function typeName(name) {
    const services = createServicesWithRecordings(['Circuits']);
    await renderRecordingsScreen(services);
    await pressButtons('Rename Circuits');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    return services;
  }

  test('the list shows the new name without its extra spaces', async () => {
    await typeName('  First   solo ');
    await pressButtons('Save');
    expect(screen.getByRole('button', { name: 'Rename First solo' })).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    await typeName('   ');
    await pressButtons('Save');
    expect(screen.getByText('Type a name for this recording.')).toBeOnTheScreen();
  });

  test('a failed save says so and keeps the typed name', async () => {
    (await typeName('Solo')).documentFiles.shouldFailWrites = true;
    await pressButtons('Save');
    expect(screen.getByText(/^Not renamed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Solo')).toBeOnTheScreen();
  });

  test('closing asks before it discards the typed name', async () => {
    await typeName('Solo');
    await pressButtons('Close');
    expect(screen.getByDisplayValue('Solo')).toBeOnTheScreen();
    await pressButtons('Discard');
    expect(screen.queryByDisplayValue('Solo')).toBeNull();
  });
});

describe('copies on Android', () => {
  test('a declined offer does not return after a relaunch', async () => {
    const services = createServicesWithRecordings(['Circuits'], ANDROID);
    await renderRecordingsScreen(services);
    await pressButtons('Not now');
    screen.unmount();

    const { documentFiles, keyValueStorage } = services;
    await renderRecordingsScreen({
      ...createFakeServices(ANDROID),
      documentFiles,
      keyValueStorage,
    });
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  test('no directory can be chosen in flight', async () => {
    const services = createServicesWithRecordings(['Circuits'], { ...ANDROID, ...CRUISING });
    await renderRecordingsScreen(services);
    expect(screen.getByText('You can choose a folder after landing.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose folder' })).toBeNull();
  });

  test('a revoked grant is explained', async () => {
    const services = createServicesWithRecordings(['Circuits'], ANDROID);
    await renderRecordingsScreen(services);
    await pressButtons('Choose folder');
    services.externalDirectory.isGrantRevoked = true;
    await act(async () => services.system.setForeground(true));
    expect(screen.getByText(/access to it was withdrawn/)).toBeOnTheScreen();
  });
});
