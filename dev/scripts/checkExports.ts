/** Exports the production bundles, and fails if one holds a dev/ module or a test login, or lacks styles. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../testAccounts';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_TEXTS = [
  TEST_PASSWORD,
  TEST_ACCOUNTS.coach.email,
  '4242424242424242',
  '/dev/clock',
];
// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function findProblems(platform: string): string[] {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const bundle = readFileSync(`${directory}/${bundleName}`);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${directory}/${bundleName}.map`, 'utf8'),
  );
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules`);

  const hasDirectory = (source: string, name: string) =>
    !source.includes('node_modules') && source.split('/').includes(name);
  return [
    ...(sources.some((source) => hasDirectory(source, 'app')) ? [] : ['has no route']),
    ...(bundle.includes('--color-headercontrol') ? [] : ['has no compiled styles']),
    ...sources.filter((source) => hasDirectory(source, 'dev')).map((source) => `holds ${source}`),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)).map((text) => `holds "${text}"`),
    ...(hasBytecode && bundle.length > MAX_BYTECODE_BYTES
      ? [`exceeds ${MAX_BYTECODE_BYTES} bytes`]
      : []),
  ].map((problem) => `The ${platform} bundle ${problem}`);
}

execFileSync(
  'node_modules/.bin/expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      ...process.env,
      APP_ENV: 'production',
    },
  },
);
const problems = ['ios', 'android'].flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
