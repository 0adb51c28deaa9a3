import { APP_URL } from './environment';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function compileBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the bundle: ${body.slice(0, 2000)}`);
}
