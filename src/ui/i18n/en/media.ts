export const media = {
  kinds: { image: 'Photo', video: 'Video' },
  share: 'Share',
  notDownloaded: 'Open this file once with a connection. After that it opens offline too.',
  videoFailed: 'We could not play this video.',
  unreadable: {
    title: 'We cannot show this file',
    message: 'Share it to open it in another app.',
  },
};
