import type { Day } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';

import { t } from '../i18n';
import { choose } from '../ui';

/** What a new item starts with, from where it is added. */
export interface NewItemPlace {
  date?: Day;
  folderId?: string;
}

export function useAddMenu(title: string, place: NewItemPlace): () => Promise<void> {
  const navigation = useNavigation();
  const words = t.today.add;
  return async () => {
    const choice = await choose({
      title,
      options: [
        { key: 'item', label: words.item, hint: words.itemHint, icon: 'check-circle-outline' },
        { key: 'event', label: words.event, hint: words.eventHint, icon: 'calendar-outline' },
        {
          key: 'templates',
          label: words.templates,
          hint: words.templatesHint,
          icon: 'lightbulb-outline',
        },
      ],
    });
    if (choice === 'item') navigation.navigate('ItemEditor', place);
    if (choice === 'event') navigation.navigate('ItemEditor', { ...place, kind: 'event' });
    if (choice === 'templates') navigation.navigate('Templates', place);
  };
}
