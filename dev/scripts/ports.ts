import { once } from 'node:events';
import { createServer } from 'node:net';

import { getErrorCode } from './errors';

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (getErrorCode(error) === 'EADDRINUSE') {
      throw new Error(`Port ${port} is in use. Stop the process on it, or set ${variableName}.`);
    }
    throw error;
  }
  await once(server.close(), 'close');
}
