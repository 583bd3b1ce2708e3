import { formPart } from '@/utils/device/files';
import type { LocalFile } from '@/utils/device/local-file';

/** The server reads the fields before it accepts the file, so the file goes last. */
export async function fileForm(fields: Record<string, string>, file: LocalFile): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await formPart(file));
  return form;
}
