const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By itself Metro takes one worker on two cores.
config.maxWorkers = availableParallelism();

// A module runs when it is first used, not at start. Import one for its effect by its path alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
