import { screen, waitFor } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { createFakeServices } from '@/api/testing/fake-services';
import { installFakeWebSocket } from '@/api/testing/fake-web-socket';
import { buildProfile } from '@/api/testing/records';
import { buildTicket } from '@/api/testing/service-records';
import { renderApp } from '@/components/testing/render-app';

const ticket = buildTicket();

let api: FakeApi;
let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  installFakeWebSocket();
  services = createFakeServices();
  api = new FakeApi();
  api.setHandler(`GET /tickets/${ticket.id}`, () => ticket);
});

function setTapThatStartedTheApp(data: Record<string, unknown>) {
  jest.mocked(services.pushService.onNotificationTap).mockImplementationOnce((handler) => {
    handler({ title: '', body: '', data });
    return jest.fn();
  });
}

test('a tap that started the app opens its ticket', async () => {
  setTapThatStartedTheApp({ event: 'ticket.status', ticket_id: ticket.id });

  await renderApp({ profile: buildProfile(), services });

  expect(await screen.findByText('Request 1042')).toBeOnTheScreen();
});

test('a tap with a malformed ticket ID stays on Home', async () => {
  setTapThatStartedTheApp({ event: 'ticket.status', ticket_id: '../profile' });

  await renderApp({ profile: buildProfile(), services });

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test("registers a customer's phone", async () => {
  await renderApp({ profile: buildProfile(), services });

  await waitFor(() =>
    expect(api.getRequests('PUT /me/push-token')).toMatchObject([
      { body: { token: 'push-token', platform: 'ios' } },
    ]),
  );
});

test('asks for no permission while notifications are turned off', async () => {
  await renderApp({ profile: buildProfile({ push_notifications_enabled: false }), services });

  await screen.findByRole('tab', { name: 'Service' });
  expect(services.pushService.register).not.toHaveBeenCalled();
});

test('a ticket opens although the notification permission is denied', async () => {
  jest.mocked(services.pushService.register).mockRejectedValue(new Error('Permission is denied'));

  await renderApp({ profile: buildProfile(), path: `/tickets/${ticket.id}`, services });

  expect(await screen.findByText('Request 1042')).toBeOnTheScreen();
});
