const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer whose `transformerConfig` holds esbuild's options. */
module.exports = {
  process: (source, filePath, { transformerConfig }) =>
    transformSync(source, {
      ...transformerConfig,
      loader: LOADERS_BY_EXTENSION[path.extname(filePath)] ?? 'jsx',
    }),
};
