export const knowledge = {
  title: 'Learn',
  latest: 'Worth knowing',
  search: 'Search the library',
  kind: { article: 'Articles', video: 'Videos', guide: 'Guides' },
  caption: { article: 'Article · {{minutes}}\u00A0min', video: 'Video', guide: 'Guide · PDF' },
  empty: {
    article: 'No articles yet',
    video: 'No videos yet',
    guide: 'No guides yet',
    message: 'They will appear here as soon as we publish them.',
    action: 'Check again',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Nothing matches “{{search}}”. Try one word, such as “grant”.',
    action: 'Show everything',
  },
  calculator: {
    title: 'What about your house?',
    message: 'Answer a few questions and see your own figures.',
    action: {
      heat_pump: 'Size a heat pump',
      pv: 'Size your solar',
      ac: 'Choose air conditioning',
      heating: 'Plan your heating',
    },
  },
};
