// One's own photo in a form. The choice is shown at once, and sent when the form is saved.
import { useMemo, type ReactElement } from 'react';

import { useUser } from '../../hooks';
import { usePhotoUri, usePickPhotos, type PickedPhoto } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { portraitRef } from '../../lib/photos/names';
import { Avatar, Button, Column, Row } from '../../ui';

const words = t.settings.profile;

/** A new photo, null for none, or undefined to keep what is there. */
export type PortraitChoice = PickedPhoto | null | undefined;

interface PortraitFieldProps {
  name: string;
  colourIndex: number;
  value: PortraitChoice;
  onChange: (choice: PortraitChoice) => void;
}

export function PortraitField({ value, onChange, ...person }: PortraitFieldProps): ReactElement {
  const { photoUrl } = useUser();
  const pickPhotos = usePickPhotos();
  const stored = useMemo(() => (photoUrl ? portraitRef(photoUrl) : null), [photoUrl]);
  const shown = value === undefined ? stored : value;
  const uri = usePhotoUri(shown);
  const pick = async (): Promise<void> => {
    const [photo] = await pickPhotos(1);
    if (photo) onChange(photo);
  };
  return (
    <Row gap="md" testID="portrait">
      <Avatar {...person} source={uri ? { uri } : undefined} size={72} />
      <Column fill gap="none" align="flex-start">
        <Button
          variant="text"
          icon="camera-outline"
          label={shown ? words.changePhoto : words.addPhoto}
          testID="portrait-pick"
          onPress={pick}
        />
        {shown && (
          <Button
            variant="text"
            icon="close"
            tone="secondary"
            label={words.removePhoto}
            testID="portrait-remove"
            onPress={() => onChange(stored ? null : undefined)}
          />
        )}
      </Column>
    </Row>
  );
}
