/** Runs `openPicker` and answers the file chooser with `file`, a path or an in-memory file. */
export async function pickFile(page, openPicker, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await openPicker();
  await (await chooserEvent).setFiles(file);
}
