import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/store/toast';

export async function copyText(text: string): Promise<void> {
  showToast((await setStringAsync(text)) ? 'Copied' : "Couldn't copy. Select the text instead.");
}
