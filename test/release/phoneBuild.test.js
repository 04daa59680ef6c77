import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { runExpo } from '../../scripts/expo.js';

const OUTPUT = '.cache/release';
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const MOST_BYTES = 9_000_000;

// Hermes' compiler for Linux is built for x86 alone.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpo(
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasCompiler ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  OUTPUT,
);

for (const platform of PLATFORMS) {
  const folder = `${OUTPUT}/_expo/static/js/${platform}`;
  const [bundle, map] = readdirSync(folder)
    .sort()
    .map((name) => readFileSync(`${folder}/${name}`));

  test(`the ${platform} export compiles to Hermes bytecode`, { skip: !hasCompiler }, () => {
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    assert.ok(bundle.length < MOST_BYTES, `It has ${bundle.length} bytes.`);
  });

  test(`the ${platform} export holds nothing from dev/`, () => {
    const ownSources = JSON.parse(map).sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ownSources.some((source) => source.endsWith('src/services/signedMediaStore.js')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source)),
      [],
    );
    assert.equal(/lakeshore|demo-brightshift/i.test(bundle.toString('latin1')), false);
  });
}
