import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { PYTHON_PATH, type Stack } from './stack';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, () => server.close(() => resolve(true)));
  });
}

async function findProblem(stack: Stack): Promise<string | undefined> {
  if (!existsSync(PYTHON_PATH)) {
    return "The server's packages are missing. Run `poetry install` in server/.";
  }
  for (const [service, port] of Object.entries(stack.ports)) {
    if (!(await isPortFree(port))) {
      return `Port ${port} (${service}) is taken. Stop the program that listens on it.`;
    }
  }
  return undefined;
}

/** Exits with one line that says what to do, unless `stack` can start. */
export async function checkPrerequisites(stack: Stack): Promise<void> {
  const problem = await findProblem(stack);
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
}
