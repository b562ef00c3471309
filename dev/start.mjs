// Starts the development processes named in the arguments, or all of them. Ctrl-C stops them.
import concurrently from 'concurrently';

const POETRY_RUN = 'poetry -C server run';
const CELERY = `${POETRY_RUN} celery --quiet --app dev.worker`;

const COMMANDS = {
  api: `${POETRY_RUN} python -m dev.api --reload`,
  mail: `${POETRY_RUN} python -m dev.mail_catcher`,
  worker: `${CELERY} worker --queues mail,default --concurrency 2`,
  agent: `${CELERY} worker --queues agent --concurrency 2`,
  media: `${CELERY} worker --queues media --concurrency 2`,
  beat: `${CELERY} beat`,
  metro: 'react-native start',
  preview: 'vite dev dev --logLevel warn',
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(COMMANDS);
const commands = names.map(name => ({name, command: COMMANDS[name]}));

concurrently(commands, {killOthersOn: ['failure'], prefixColors: 'auto'}).result.catch(() => {
  process.exitCode = 1;
});
