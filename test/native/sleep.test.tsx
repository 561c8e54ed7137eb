import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/support/native/render-app';

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

describe('the sleep screens with sample data', () => {
  it('render the night, the timing and the steps of the balance', async () => {
    renderApp({ mode: 'sample' });
    await pressButton(/^Sleep score: \d/);
    expect(await screen.findByText('Stages')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Bedtime to wake over/)).toBeOnTheScreen();

    await pressButton('How your sleep balance adds up');
    expect(await screen.findByText('Counting back from wake')).toBeOnTheScreen();
  });

  it('render the stress curve and its trend', async () => {
    renderApp({ mode: 'sample' });
    await pressButton(/^Sleep stress: \d/);
    expect(await screen.findByText('Through the night')).toBeOnTheScreen();
    expect(await screen.findByText('Trend')).toBeOnTheScreen();
  });
});
