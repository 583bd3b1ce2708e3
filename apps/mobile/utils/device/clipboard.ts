import { showToast } from '@/store/toast';

import { writeClipboard } from './write-clipboard';

export async function copyText(text: string): Promise<void> {
  showToast((await writeClipboard(text)) ? 'Copied' : "Couldn't copy. Select the text instead.");
}
