module.exports = {
  name: 'Wardmark Dev',
  slug: 'wardmark-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
