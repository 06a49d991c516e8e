import type { Phone } from './phone.ts';

/** Taps a button that opens the file picker, and picks this file in it. */
export async function pickFile(
  phone: Phone,
  button: string,
  { name, text }: { name: string; text: string },
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(button),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await phone.text(name).waitFor();
  await phone.settled();
}
