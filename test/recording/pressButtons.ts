import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';

export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0.01);
  }
}
