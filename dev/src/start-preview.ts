import { exitWithMessage, startDevServer } from './dev-server';
import { runExpo } from './expo-cli';
import { startPreviewPage } from './preview/preview-page';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const METRO_PORT = PREVIEW_PORT + 1;
const SECOND_PHONE_PORT = PREVIEW_PORT + 2;

async function startPreview(): Promise<void> {
  const devServer = await startDevServer();
  await startPreviewPage(devServer, {
    page: PREVIEW_PORT,
    metro: METRO_PORT,
    secondPhone: SECOND_PHONE_PORT,
  });
  console.log(`Preview: http://localhost:${PREVIEW_PORT} (two phones side by side)`);
  await runExpo('preview', ['start', '--localhost', '--port', String(METRO_PORT)], {
    EXPO_PUBLIC_API_URL: devServer.apiUrl,
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

await startPreview().catch(exitWithMessage);
