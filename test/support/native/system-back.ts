import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the newest listener of Android's back button. */
export function pressSystemBack(): void {
  act(() => void addBackListener.mock.lastCall?.[1]());
}
