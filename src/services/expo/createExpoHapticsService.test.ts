import { notificationAsync } from 'expo-haptics';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createExpoHapticsService } from './createExpoHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test.each(['success', 'warning'])('%s plays the notification of that type', (effect) => {
  createExpoHapticsService().playEffect(effect);
  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

test('a failed effect is logged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  notificationAsync.mockRejectedValueOnce(new Error('No vibrator'));
  createExpoHapticsService().playEffect('success');
  await yieldToEventLoop();
  expect(warn).toHaveBeenCalledWith('Haptic effect "success" failed', expect.any(Error));
});
