import path from 'node:path';

export const repositoryRoot: string = path.resolve(__dirname, '..', '..');
export const serverDirectory: string = path.join(repositoryRoot, 'server');
export const devDirectory: string = path.join(repositoryRoot, 'dev');
