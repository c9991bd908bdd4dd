import { checkAttachments, reportSchema } from './report';

const PHOTO = { name: 'photo.jpg', sizeBytes: 1000 };

function buildVideo(durationSeconds: number, sizeBytes = 1000) {
  return { name: 'video.mp4', durationSeconds, sizeBytes };
}

test.each([
  ['a recording stopped at the limit', buildVideo(60.04), []],
  ['a 61-second video', buildVideo(61), ['tooLong']],
  ['a video of exactly 50 MB', buildVideo(10, 52_428_800), []],
  ['a video one byte over 50 MB', buildVideo(10, 52_428_801), ['tooLarge']],
])('checks %s', (_name, video, expected) => {
  expect(checkAttachments([video], 0).refusals.map(({ reason }) => reason)).toEqual(expected);
});

test('accepts the fifth file and refuses the sixth', () => {
  expect(checkAttachments([PHOTO, buildVideo(5)], 4)).toEqual({
    accepted: [PHOTO],
    refusals: [{ name: 'video.mp4', reason: 'tooMany' }],
  });
});

test('a refused file does not count towards the limit', () => {
  expect(checkAttachments([buildVideo(61), PHOTO], 4).accepted).toEqual([PHOTO]);
});

test.each([
  ['  123456789  ', false],
  ['1234567890', true],
])('the description "%s" is valid: %s', (description, expected) => {
  expect(reportSchema.shape.description.safeParse(description).success).toBe(expected);
});
