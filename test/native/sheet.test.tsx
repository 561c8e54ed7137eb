import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetBody } from '@/components/overlays/SheetBody';
import { ThemeProvider } from '@/theme/ThemeProvider';

function NoteForm() {
  const [note, setNote] = useState('');
  return (
    <SheetBody hasUnsavedChanges={note !== ''}>
      <TextField label="Note" value={note} onChange={setNote} />
    </SheetBody>
  );
}

async function renderSheet({ note }) {
  const onClose = jest.fn();
  render(
    <ThemeProvider appearance="light">
      <OverlayProvider>
        <Sheet isOpen title="Check-in" onClose={onClose}>
          <NoteForm />
        </Sheet>
      </OverlayProvider>
    </ThemeProvider>,
  );
  fireEvent.changeText(await screen.findByLabelText('Note'), note);
  return onClose;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('closes without a question when nothing has changed', async () => {
  const onClose = await renderSheet({ note: '' });
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('keeps the typed text after "Keep editing"', async () => {
  const onClose = await renderSheet({ note: 'Late dinner' });
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late dinner');
  expect(onClose).not.toHaveBeenCalled();
});

test('closes after "Discard"', async () => {
  const onClose = await renderSheet({ note: 'Late dinner' });
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('asks before the back button discards changes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSheet({ note: 'Late dinner' });
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
}
