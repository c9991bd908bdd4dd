import { act, cleanupAsync, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { FakeApi } from '@/api/testing/fake-api';

import { useStoredDraft } from './drafts';
import { TestDevice } from './testing/test-device';

const device = new TestDevice();
const draftSchema = z.object({ area: z.string() });

function renderDraft(schema: z.ZodType = draftSchema) {
  return device.renderHook(() => useStoredDraft('wizard', schema)).result;
}

beforeEach(async () => {
  new FakeApi().isReachable = false;
  await device.signIn();

  const result = renderDraft();

  act(() => result.current.saveDraft({ area: '120,5' }));
  await waitFor(() => expect(result.current.draft).not.toBeNull());
});

afterEach(() => device.reset());

test('a draft is there in the first render after a restart', async () => {
  await device.restart();

  expect(renderDraft().current.draft).toEqual({ area: '120,5' });
});

test('a cleared draft stays cleared after a restart', async () => {
  const result = renderDraft();
  act(() => result.current.clearDraft());
  await waitFor(() => expect(result.current.draft).toBeNull());

  await device.restart();

  expect(renderDraft().current.draft).toBeNull();
});

test('a draft that no longer fits its schema is ignored', () => {
  expect(renderDraft(z.object({ area: z.number() })).current.draft).toBeNull();
});

test('sign-out removes the draft', async () => {
  await cleanupAsync();
  await device.store.signOut();

  await device.signIn();

  expect(renderDraft().current.draft).toBeNull();
});
