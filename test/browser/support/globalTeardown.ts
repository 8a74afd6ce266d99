export default async function stopPreview() {
  await globalThis.previewServer.close();
}
