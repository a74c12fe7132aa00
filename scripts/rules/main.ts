import {buildRules, rulesAreBuilt} from './build';

if (!(process.argv.includes('--if-missing') && rulesAreBuilt())) {
  buildRules().then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
