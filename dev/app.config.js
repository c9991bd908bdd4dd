module.exports = {
  name: 'Promyk',
  slug: 'promyk-dev',
  scheme: 'promyk',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
