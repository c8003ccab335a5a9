// The field docked under a thread. It holds its own state, so typing redraws nothing else.
import { useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';

import { useComposer } from '../../hooks/useComposer';
import { useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { nameOf, namesOf } from '../../lib/format/people';
import { suggestMentions } from '../../lib/text/mentions';
import type { Job } from '../../lib/views/job';
import { MAX_FONT_SCALE, space } from '../../theme';
import { Caption, Chip, ChipRow, Column, IconButton, PillInput, Row, Text } from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { MemberAvatar } from '../members/MemberAvatar';
import { PickedPhotos } from '../photos/PickedPhotos';

interface ComposerProps {
  job: Job;
  inputRef: RefObject<TextInput | null>;
  onSending: (noteId: string) => void;
}

const words = t.notes.composer;
const COUNT_DOWN_FROM = 100;

/** Enter alone starts a new line, as on a phone. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, ctrlKey, metaKey }: Partial<Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey'>> =
    nativeEvent;
  return key === 'Enter' && Boolean(ctrlKey || metaKey);
}

export function Composer({ job, inputRef, onSending }: ComposerProps): ReactElement {
  const draft = useComposer(job, onSending);
  const { text, photos, left, audience, problem, editing } = draft;
  const resizing = useStore(useSessionPhotos().preparing) > 0;
  const [cursor, setCursor] = useState(0);
  // Controlled only from the insertion of a mention until the next input event.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const suggestions = suggestMentions(text, cursor, audience);
  const emptyAudienceText =
    job.item.visibility === 'private' ? words.nobodyElse : words.nobodyElseYet;
  useAnnouncement(problem);

  function submit(): void {
    if (resizing) return;
    if (photos.length === 0) inputRef.current?.focus();
    void draft.submit();
  }

  return (
    <>
      {editing && (
        <Caption icon="pencil-outline" tone="primary" weight="bold" testID="note-editing">
          {words.editing}
        </Caption>
      )}
      <PickedPhotos
        photos={photos}
        onRemove={(removed) => draft.setPhotos(photos.filter((photo) => photo !== removed))}
      />
      {suggestions.length > 0 && (
        <ChipRow scroll label={words.mentions}>
          {suggestions.map(({ person, ...result }) => (
            <Chip
              key={person.userId}
              label={nameOf(person)}
              spokenLabel={words.mention(nameOf(person))}
              leading={<MemberAvatar userId={person.userId} size={24} />}
              testID="mention-option"
              onPress={() => {
                draft.setText(result.text);
                setCursor(result.cursor);
                setSelection({ start: result.cursor, end: result.cursor });
                inputRef.current?.focus();
              }}
            />
          ))}
        </ChipRow>
      )}
      <Row justify="space-between">
        <Caption icon="eye-outline" maxFontSizeMultiplier={MAX_FONT_SCALE} testID="note-audience">
          {audience.length > 0 ? words.audience(namesOf(audience)) : emptyAudienceText}
        </Caption>
        {left >= 0 && left <= COUNT_DOWN_FROM && (
          <Text variant="meta" weight="medium" testID="note-counter" style={styles.counter}>
            {words.left(left)}
          </Text>
        )}
      </Row>
      {!!problem && (
        <Caption icon="alert-circle-outline" tone="alert" role="alert" testID="note-problem">
          {problem}
        </Caption>
      )}
      <Row align="flex-end">
        <IconButton
          tone="secondary"
          style={styles.leading}
          disabled={resizing}
          {...(editing
            ? { icon: 'close', label: words.cancelEdit, testID: 'note-cancel' }
            : { icon: 'camera-outline', label: words.addPhotos, testID: 'note-photos' })}
          onPress={editing ? draft.cancelEdit : draft.addPhotos}
        />
        <Column fill>
          <PillInput
            ref={inputRef}
            multiline
            label={editing ? words.editLabel : t.notes.add}
            testID="note-input"
            value={text}
            selection={selection}
            onChangeText={(nextText) => {
              setSelection(undefined);
              draft.setText(nextText);
            }}
            onSelectionChange={({ nativeEvent }) => {
              setSelection(undefined);
              setCursor(nativeEvent.selection.end);
            }}
            onKeyPress={(event) => isSendKey(event) && submit()}
          />
        </Column>
        <IconButton
          variant="filled"
          icon={editing ? 'check' : 'arrow-up'}
          label={editing ? words.saveEdit : words.send}
          testID="note-send"
          loading={resizing}
          onPress={submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: -10, marginRight: -space.sm },
  counter: { flexShrink: 0 },
});
