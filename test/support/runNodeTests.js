// Runs the named folders under test/ with node:test. Node 20 takes no globs, and later ones no folders.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

// Each file has a server of its own, and PostgreSQL allows 100 connections by default.
const concurrency = Math.min(4, availableParallelism() + 1);

const files = process.argv
  .slice(2)
  .map((name) => path.join('test', name))
  .filter(existsSync)
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name))
  )
  .filter((file) => file.endsWith('.test.js'));

const options = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`];
process.exit(
  files.length === 0
    ? 1
    : spawnSync(process.execPath, [...options, ...files], { stdio: 'inherit' }).status
);
