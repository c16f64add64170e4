import { act, renderHook } from '@testing-library/react-native';
import { useHeldValue } from './useHeldValue';

function renderHeldValue(initialProps) {
  jest.useFakeTimers();
  return renderHook((value) => useHeldValue(value, 1000), { initialProps });
}

test('a new value shows at once', () => {
  const { result, rerender } = renderHeldValue('first');
  rerender('second');

  expect(result.current).toBe('second');
});

test('a value stays for holdDurationMs after it becomes null', () => {
  const { result, rerender } = renderHeldValue('first');
  rerender(null);
  act(() => jest.advanceTimersByTime(999));
  expect(result.current).toBe('first');

  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBeNull();
});
