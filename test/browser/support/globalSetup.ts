import {connectToPreview} from '../../../dev/server/previewServer';

export default async function startPreview() {
  globalThis.previewServer = await connectToPreview();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
