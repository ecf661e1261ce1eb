const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  experiments: { reactCompiler: experiments.reactCompiler },
};
