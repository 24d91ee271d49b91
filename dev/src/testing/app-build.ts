import path from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { projectDirectories, runExpo } from '../expo-cli';

/** Builds the app for the browser and serves it, unless `PREVIEW_URL` names a running preview. */
export async function serveAppBuild(): Promise<{ url: string; stop: () => Promise<void> }> {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, stop: () => Promise.resolve() };
  await runExpo('preview', ['export', '--platform', 'web']);
  const http = fastify({ forceCloseConnections: true });
  await http.register(fastifyStatic, { root: path.join(projectDirectories.preview, 'dist') });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), stop: () => http.close() };
}
