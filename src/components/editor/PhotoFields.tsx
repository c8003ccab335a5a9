import { LIMITS } from '@porchnote/core/limits';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useStore } from 'zustand';

import { usePickPhotos, usePlacedPhotos, useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import type { ItemForm } from '../../lib/editor/form';
import { Button, Card, Section, Text } from '../../ui';
import { Photos } from '../photos/Photos';
import { PickedPhotos } from '../photos/PickedPhotos';
import { useItemField } from './useItemField';

interface PhotoFieldsProps {
  /** Left out for a new item. */
  itemId?: string;
  /** Gets a promise that settles once the photos being picked are in the form. */
  onPicking: (picking: Promise<void>) => void;
}

export function PhotoFields({ itemId = '', onPicking }: PhotoFieldsProps): ReactElement {
  const { getValues } = useFormContext<ItemForm>();
  const [photos, setPhotos] = useItemField('photos');
  const [removedIds, setRemovedIds] = useItemField('removedPhotoIds');
  const pickPhotos = usePickPhotos();
  const preparing = useStore(useSessionPhotos().preparing);
  const kept = usePlacedPhotos(itemId, null).filter(({ id }) => !removedIds.includes(id));
  const room = LIMITS.photos - kept.length - photos.length - preparing;

  async function add(): Promise<void> {
    const picked = await pickPhotos(room);
    setPhotos([...getValues('photos'), ...picked]);
  }

  return (
    <Section title={t.items.photos}>
      <Card>
        <Photos
          itemId={itemId}
          noteId={null}
          hiddenIds={removedIds}
          onRemove={(id) => setRemovedIds([...removedIds, id])}
        />
        <PickedPhotos
          photos={photos}
          onRemove={(photo) => setPhotos(photos.filter(({ id }) => id !== photo.id))}
        />
        {room > 0 ? (
          <Button
            label={t.editor.photos.add}
            icon="camera-outline"
            variant="tonal"
            testID="item-add-photos"
            onPress={() => onPicking(add())}
          />
        ) : (
          <Text variant="meta">{t.editor.photos.full(LIMITS.photos)}</Text>
        )}
      </Card>
    </Section>
  );
}
