module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      [
        'babel-preset-expo',
        {
          jsxImportSource: 'nativewind',
          // A screen's module is evaluated when its route first opens.
          lazyImports: (specifier) => specifier.includes('/pages/'),
        },
      ],
      'nativewind/babel',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
