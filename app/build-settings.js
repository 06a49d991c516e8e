// Gives Metro, Gradle and Xcode the same settings that react-native-dotenv puts
// into the JavaScript. From a shell: node build-settings.js MODE NAME
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

/** `mode` is `development` or `production`. */
function readBuildSettings(mode) {
  const files = [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env']
    .map(name => join(__dirname, name))
    .filter(existsSync)
    .map(file => parseEnv(readFileSync(file, 'utf8')));
  const read = name =>
    [process.env, ...files].find(source => source[name])?.[name] ?? '';
  return { API_URL: read('API_URL'), BUGSNAG_API_KEY: read('BUGSNAG_API_KEY') };
}

module.exports = { readBuildSettings };

if (require.main === module) {
  const [mode, name] = process.argv.slice(2);
  process.stdout.write(readBuildSettings(mode)[name]);
}
