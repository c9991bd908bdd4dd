import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useLocalizer } from './localizer';
import { NowProvider } from './now';

const SENT_AT = '2027-01-10T08:35:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));

afterEach(() => jest.useRealTimers());

test('an age on screen advances each minute', () => {
  const { result } = renderHook(() => useLocalizer().formatAge(SENT_AT), { wrapper: NowProvider });

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toMatch(/^26\smin$/);
});

test('today becomes yesterday when the app returns the next day', () => {
  const { result } = renderHook(() => useLocalizer().formatDay(SENT_AT), { wrapper: NowProvider });
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));

  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(result.current).toBe('Wczoraj');
});
