const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const sqliteWasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');

// Skia and SQLite fetch their WebAssembly by URL. SQLite's URL differs between an export and the dev server.
const PUBLIC_FILES = {
  'canvaskit.wasm': require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  '_expo/static/js/web/sqlite3.wasm': sqliteWasmPath,
  'node_modules/@op-engineering/op-sqlite/lib/module/sqlite3.wasm': sqliteWasmPath,
};
for (const [urlPath, sourcePath] of Object.entries(PUBLIC_FILES)) {
  cpSync(sourcePath, path.join(__dirname, 'public', urlPath));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// sqlite-wasm refers to its own worker files by bare name.
config.resolver.nodeModulesPaths.push(path.dirname(sqliteWasmPath));

module.exports = config;
