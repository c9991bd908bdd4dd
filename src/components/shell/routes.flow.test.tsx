import { getMockContext, screen } from 'expo-router/testing-library';

import { installFakeWebSocket } from '@/api/testing/fake-web-socket';
import { buildProfile } from '@/api/testing/records';
import { renderApp } from '@/components/testing/render-app';
import { ROUTE_CASES } from '@/components/testing/route-cases';
import { createShowcaseApi } from '@/components/testing/showcase-api';

type RenderedNode = { type: string; children: (RenderedNode | string)[] | null };

function findBareStrings({ type, children }: RenderedNode): string[] {
  if (type === 'Text') return [];

  return (children ?? []).flatMap((child) =>
    typeof child === 'string' ? [child] : findBareStrings(child),
  );
}

/** A route's file without its groups, as a pattern in which a parameter matches any segment. */
function toPathPattern(file: string): RegExp {
  const path = file
    .replace(/^\.|\+|\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[\w+\]/g, '(?!new\\b)[^/]+');

  return new RegExp(`^${path || '/'}(\\?.*)?$`);
}

beforeEach(() => {
  installFakeWebSocket();
});

test('every route has a case', () => {
  const paths = ROUTE_CASES.map(([, path]) => path);
  const files = getMockContext('src/app')
    .keys()
    .filter((file) => !file.endsWith('_layout.tsx'));

  expect(files.filter((file) => !paths.some((path) => toPathPattern(file).test(path)))).toEqual([]);
});

test.each(ROUTE_CASES)(
  'a link opened by a %s user renders %s',
  async (role, path, expectedText) => {
    const profile = buildProfile(role === 'signed-out' ? {} : { role, points_balance: 500 });
    createShowcaseApi(profile);

    await renderApp({ path, profile: role === 'signed-out' ? undefined : profile });

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
    // A browser displays a string outside <Text>, and a phone does not.
    expect([screen.toJSON() ?? []].flat().flatMap(findBareStrings)).toEqual([]);
  },
);
