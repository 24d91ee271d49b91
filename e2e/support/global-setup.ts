import { serveAppBuild } from '@plotside/dev/testing/app-build';

/** Serves the app once for all workers, which read its address from `PREVIEW_URL`. */
export default async function setUpAppBuild() {
  const appBuild = await serveAppBuild();
  process.env.PREVIEW_URL = appBuild.url;
  return appBuild.stop;
}
