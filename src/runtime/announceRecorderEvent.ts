import { i18n } from '../i18n';
import type { RecorderEvent } from '../recording/recorder/Recorder';
import type { ToastContent } from '../stores/toastStore';
import type { CoreRuntime } from './coreRuntime';

/** Tells the pilot, by touch and in words, what the recorder did. */
export function announceRecorderEvent(core: CoreRuntime, event: RecorderEvent): void {
  const { haptics } = core.services;
  if (event.type === 'started') {
    haptics.playEffect('impact');
    return;
  }
  const toast = createToast(core, event);
  haptics.playEffect(toast.isCaution ? 'warning' : 'success');
  core.toastStore.getState().showToast(toast);
}

function createToast(
  { services }: CoreRuntime,
  event: Exclude<RecorderEvent, { type: 'started' }>,
): ToastContent {
  switch (event.type) {
    case 'audioMissing':
      return { message: i18n.t('recordings.audioMissing'), isCaution: true };
    case 'stopped':
      return {
        message: i18n.t(`recordings.stopped.${event.stopReason ?? 'writeFailure'}`),
        isCaution: event.stopReason !== 'user',
      };
    case 'refused': {
      const openSettings = {
        label: i18n.t('recordings.allowLocation'),
        onPress: () => services.system.openAppSettings(),
      };
      return {
        message: i18n.t(`recordings.refused.${event.refusal}`),
        isCaution: true,
        action: event.refusal === 'locationDenied' ? openSettings : undefined,
      };
    }
  }
}
