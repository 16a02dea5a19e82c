const { execFileSync } = require('node:child_process');

module.exports = function compileStyles() {
  // Test workers inherit the environment.
  process.env.COMPILED_CSS ??= execFileSync('npx', ['tailwindcss', '-i', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'ignore'],
  });
};
