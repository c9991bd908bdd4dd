import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile, buildQuote } from '@/api/testing/records';
import { renderApp } from '@/components/testing/render-app';
import { STARTER_CATALOG, TODAY } from '@/core/testing/catalog';

const profile = buildProfile();

let api: FakeApi;

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function answerHeatPumpSteps() {
  await pressButton(/Power and unit/);
  fireEvent.changeText(await screen.findByLabelText('Heated area'), '150');
  await pressButton('Next');
  fireEvent.press(await screen.findByRole('radio', { name: 'Old coal boiler' }));
  await pressButton('Next');
  await pressButton('Next');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TODAY) });
  api = new FakeApi();
  api.setHandler('GET /me', () => profile);
  api.setHandler('GET /catalog', () => STARTER_CATALOG);
  api.setHandler('GET /quotes', () => ({ items: [], next_cursor: null }));
  api.setHandler('POST /quotes', ({ body }) => buildQuote(body as object));
});

test('offers units for the 11.5 kW that the house needs', async () => {
  await renderApp({ profile });

  await answerHeatPumpSteps();

  expect(await screen.findByText(/Each of these covers your 11\.5 kW\./)).toBeOnTheScreen();
});

test('shows the capped subsidy on the result', async () => {
  await renderApp({ profile });
  await answerHeatPumpSteps();

  await pressButton('See quote');

  expect(await screen.findByText('Subsidy −14,080 zł')).toBeOnTheScreen();
});

test('sends a saved result to the server', async () => {
  await renderApp({ profile });
  await answerHeatPumpSteps();
  await pressButton('See quote');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('POST /quotes')).toMatchObject([
      { body: { snapshot: { size_w: 11_500, subsidy_pln: 14_080 } } },
    ]),
  );
});

test('stays on a step whose answer is erased just before Next is pressed', async () => {
  await renderApp({ profile, path: '/calculator/heat_pump' });
  const areaField = await screen.findByLabelText('Heated area');
  fireEvent.changeText(areaField, '150');
  const nextButton = await screen.findByRole('button', { name: 'Next', disabled: false });

  // One act scope delivers both events before the button renders as disabled.
  await act(async () => {
    fireEvent.changeText(areaField, '');
    fireEvent.press(nextButton);
  });

  expect(screen.getByText('Heat pump · 1 of 4')).toBeOnTheScreen();
});

test('stays on the last step when its answer is erased just before finishing', async () => {
  await renderApp({ profile, path: '/calculator/heating' });
  await pressButton('Next');
  const areaField = await screen.findByLabelText('Area');
  fireEvent.changeText(areaField, '20');
  const finishButton = await screen.findByRole('button', { name: 'See quote', disabled: false });

  await act(async () => {
    fireEvent.changeText(areaField, '');
    fireEvent.press(finishButton);
  });

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('offers a retry when the catalog has never been downloaded', async () => {
  api.isReachable = false;

  await renderApp({ profile, path: '/calculator/heat_pump' });

  expect(
    await screen.findByRole('button', { name: 'Try again' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
});
