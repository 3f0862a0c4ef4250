import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the built server in one role, and starts it again whenever it exits, as a supervisor would. */
export function superviseProcess(name: string, environment: object) {
  let child;
  let isStopped = false;
  const supervised = {
    name,
    isReady: false,
    url: '',
    /** Exits that the test did not cause. */
    crashCount: 0,
    kill: () => child.kill('SIGKILL'),
    async stop() {
      isStopped = true;
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
  };

  function startChild() {
    child = spawn('node', ['dist/main.js'], {
      env: { ...environment, PGAPPNAME: name },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    createInterface(child.stdout).on('line', (line) => {
      if (!line.includes('"msg":"started"')) return;
      supervised.url = `http://127.0.0.1:${JSON.parse(line).address?.port}`;
      supervised.isReady = true;
    });
    child.on('exit', (_code, signal) => {
      supervised.isReady = false;
      if (signal !== 'SIGKILL') supervised.crashCount += 1;
      if (!isStopped) startChild();
    });
  }

  startChild();
  return supervised;
}
