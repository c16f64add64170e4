import type { AppServices } from '../services/appServices';

/** Shows the system's prompts one after another. A refusal or an error skips to the next. */
export async function requestPermissions(services: AppServices): Promise<void> {
  const { location, sensors, audioRecorder } = services;
  const requests = [
    async () => {
      if ((await location.getAccess()) === 'undetermined') await location.requestAccess();
    },
    () => sensors.requestAccess(),
    async () => {
      if ((await audioRecorder.getPermission()) === 'undetermined')
        await audioRecorder.requestPermission();
    },
  ];
  for (const requestPermission of requests) {
    await requestPermission().catch((error: unknown) => {
      console.warn('Permission request failed', error);
    });
  }
}
