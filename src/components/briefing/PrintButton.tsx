import { findPinnedNotes } from '@porchnote/core/pins';
import type { ReactElement } from 'react';

import { useClient, useHousehold, useReplica } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { t } from '../../i18n';
import { briefingSheet } from '../../lib/briefing/sheet';
import { choose, IconButton, showToast } from '../../ui';

export function PrintButton({ job, info }: Briefed): ReactElement {
  const words = t.briefing.sheet;
  const { ports, now } = useClient();
  const { timeZone } = useHousehold();
  const { printer } = ports;
  const { rows } = useReplica();

  const print = async (): Promise<void> => {
    const pinnedTexts = findPinnedNotes(rows, job.item.id).map(({ body }) => body);
    const html = briefingSheet({ job, info, pinnedTexts }, timeZone, now.getState());
    if (!printer.sharePdf) return printer.print(html);
    const way = await choose({
      title: words.printOrShare,
      options: [
        { key: 'print', label: words.print, icon: 'printer-outline' },
        { key: 'share', label: words.share, icon: 'export-variant' },
      ],
    });
    if (way === 'print') await printer.print(html);
    if (way === 'share') await printer.sharePdf(html, job.item.title);
  };

  return (
    <IconButton
      icon="printer-outline"
      label={printer.sharePdf ? words.printOrShare : words.print}
      testID="briefing-print"
      onPress={() => print().catch(() => showToast({ text: words.failed }))}
    />
  );
}
