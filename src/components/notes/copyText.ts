import { setStringAsync } from 'expo-clipboard';

import { t } from '../../i18n';
import { showToast } from '../../ui';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast({ text: copied ? t.sync.unsent.copied : t.sync.unsent.notCopied });
}
