module.exports = (api) => {
  api.cache(true);

  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's migrations travel inside the bundle.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
