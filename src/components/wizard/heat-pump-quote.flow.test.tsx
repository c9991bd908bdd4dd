import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile, buildQuote } from '@/api/testing/records';
import { renderApp } from '@/components/testing/render-app';
import { STARTER_CATALOG } from '@/core/testing/catalog';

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

test('offers a retry when the catalog has never been downloaded', async () => {
  api.isReachable = false;

  await renderApp({ profile, path: '/calculator/heat_pump' });

  expect(
    await screen.findByRole('button', { name: 'Try again' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
});
