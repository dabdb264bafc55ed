const { join, resolve } = require('node:path');

const expo = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');
const zod = require('zod/package.json');

const ZOD_IN_USE = join(__dirname, 'Utils', 'zodInUse.ts');

/** Metro keeps all that a package exports; esbuild keeps what the file names. */
const withOnlyWhatItUses = (file) =>
  buildSync({ entryPoints: [file], bundle: true, format: 'esm', write: false }).outputFiles[0].text;

exports.transform = (source) =>
  resolve(source.options.projectRoot, source.filename) === ZOD_IN_USE
    ? expo.transform({ ...source, src: withOnlyWhatItUses(ZOD_IN_USE) })
    : expo.transform(source);

exports.getCacheKey = (options) => expo.getCacheKey(options) + zod.version;
