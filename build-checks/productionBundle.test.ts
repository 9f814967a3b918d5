import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { devDependencies } from '../package.json';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cornersun-bundle-'));
let sourcePaths;

beforeAll(() => {
  const options = ['--platform=ios', '--source-maps=true', `--output-dir=${outputDirectory}`];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options], {
    env: { ...process.env, NODE_ENV: 'production' },
  });

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/ios');
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  sourcePaths = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')).sources;
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the iOS bundle contains the device services and the routes', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['/src/lib/device/createDeviceServices.ts', '/src/app/capture.tsx']),
  );
});

test('the iOS bundle contains nothing from dev/ and no test', () => {
  const developmentPattern = /^\/(dev|e2e|benchmarks)\/|\.test\.tsx?$/;

  expect(sourcePaths.filter((sourcePath) => developmentPattern.test(sourcePath))).toEqual([]);
});

test('the iOS bundle contains no development dependency', () => {
  const bundledPackages = Object.keys(devDependencies).filter((packageName) =>
    sourcePaths.some((sourcePath) => sourcePath.startsWith(`/node_modules/${packageName}/`)),
  );

  expect(bundledPackages).toEqual([]);
});
