import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

const BUNDLES = { web: 'app/dist', ios: 'app/dist-phones', android: 'app/dist-phones' };

for (const [platform, output] of Object.entries(BUNDLES)) {
  describe(`the ${platform} release bundle`, () => {
    const folder = path.join(output, '_expo/static/js', platform);
    const read = (ending) =>
      readdirSync(folder)
        .filter((name) => name.endsWith(ending))
        .map((name) => readFileSync(path.join(folder, name), 'utf8'));
    const ours = read('.map')
      .flatMap((map) => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules'));

    it('holds the app and nothing from dev/, test/ or the server', () => {
      assert.ok(ours.includes('/app/App.js'));
      assert.deepEqual(
        ours.filter((source) => /^\/(dev|test|bench|backend)\//.test(source)),
        []
      );
      assert.ok(!/wingcall\.test|\/dev\/push-inbox/.test(read('.js').join()));
    });

    it('holds its own platform’s services', () => {
      const hasBrowserCode = ours.some((source) => source.endsWith('.web.js'));
      assert.equal(hasBrowserCode, platform === 'web');
    });
  });
}
