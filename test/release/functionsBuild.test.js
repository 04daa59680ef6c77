import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import manifest from '../../functions/package.json' with { type: 'json' };

test('the functions bundle needs only its own dependencies, and holds nothing from dev/', async () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'functions'], { stdio: 'ignore' });
  const bundle = readFileSync(`functions/${manifest.main}`, 'utf8');
  const imported = [...bundle.matchAll(/from "((?:@[\w-]+\/)?[^/"]+)/g)].map(([, name]) => name);
  assert.deepEqual(
    imported.filter((name) => !name.startsWith('node:') && !(name in manifest.dependencies)),
    [],
  );
  assert.equal(/\bdev\/|lakeshore/i.test(bundle), false);

  const exported = await import(`../../functions/${manifest.main}`);
  assert.deepEqual(Object.keys(exported), ['app']);
  assert.equal(exported.app.sweep.__endpoint.scheduleTrigger.schedule, 'every 5 minutes');
});

// The deployed folder has no lockfile, so a range would bring whatever is newest that day.
test('the functions deploy with exact versions', () => {
  const ranges = Object.entries(manifest.dependencies).filter(
    ([, version]) => !/^\d+\.\d+\.\d+$/.test(version),
  );
  assert.deepEqual(ranges, []);
});
