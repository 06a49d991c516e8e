import { explainFailure } from '../logging/explain-failure.ts';
import { operatorCommand } from './operator.command.ts';

// npm runs scripts in the project's root, but paths are typed where the user is.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await operatorCommand().parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exitCode = 1;
}
