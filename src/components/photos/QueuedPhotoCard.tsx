import type { ReactElement } from 'react';

import { showFailure } from '../../hooks';
import { useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import type { QueuedPhoto } from '../../lib/photos/places';
import { Button, Card, Column, Row, Text } from '../../ui';
import { useSending, useWithdraw } from './useQueued';

/** Under an unsent photo in the viewer: how it stands, and what can be done with it. */
export function QueuedPhotoCard({ photo }: { photo: QueuedPhoto }): ReactElement {
  const { album, queue } = useSessionPhotos();
  const { words } = useSending(photo);
  const withdraw = useWithdraw();
  return (
    <Card testID="viewer-status">
      <Column gap="xs">
        <Text weight="medium" tone={photo.refusal ? 'alert' : 'text'}>
          {words}
        </Text>
        {!!photo.refusal && <Text variant="meta">{photo.refusal}</Text>}
      </Column>
      <Row wrap>
        {!!photo.refusal && (
          <Button
            variant="tonal"
            label={t.common.retry}
            testID="viewer-retry"
            onPress={() => void queue.retry(photo.id).catch(showFailure)}
          />
        )}
        <Button
          variant="tonal"
          label={t.photos.saveCopy}
          testID="viewer-save"
          onPress={() => void album.files.saveCopy(photo.file).catch(showFailure)}
        />
        <Button
          variant="text"
          tone="alert"
          label={t.common.remove}
          testID="viewer-remove"
          onPress={() => void withdraw(photo.id)}
        />
      </Row>
    </Card>
  );
}
