const { getDefaultConfig } = require('expo/metro-config');
const { maxWorkers, transformer } = require('../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.maxWorkers = maxWorkers;
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
