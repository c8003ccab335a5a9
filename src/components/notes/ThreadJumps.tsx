// Subscribes to the viewport, so that scrolling does not re-render the list. Marks visible notes
// as read, and renders a bar that scrolls to those off screen. The bar is docked: an overlay
// would hide text and call buttons.
import type { Note } from '@porchnote/core/model';
import { useMemo, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useMe } from '../../hooks';
import { useReadMarks } from '../../hooks/useReadMarks';
import { t } from '../../i18n';
import type { Viewport } from '../../lib/views/stretch';
import type { Entry } from '../../lib/views/thread';
import { findUnreadRows, getJumpTargets } from '../../lib/views/threadJumps';
import { makeStyles, MAX_FONT_SCALE, size } from '../../theme';
import { Icon, Row, Text, Touchable, type IconName } from '../../ui';

export const JUMP_BAR_HEIGHT = size.target;

interface ThreadJumpsProps {
  entries: readonly Entry[];
  latest: Note | undefined;
  viewport: StoreApi<Viewport>;
  onJump: (entryId: string) => void;
  onTop: () => void;
}

export function ThreadJumps(props: ThreadJumpsProps): ReactElement | null {
  const { entries, latest, onJump, onTop } = props;
  const styles = useStyles();
  const me = useMe();
  const viewport = useStore(props.viewport);
  const unreadRows = useMemo(() => findUnreadRows(entries, me), [entries, me]);
  useReadMarks(
    unreadRows
      .filter(({ rowIndex }) => viewport.first <= rowIndex && rowIndex <= viewport.last)
      .map(({ id }) => id),
  );
  const { hasTop, unread, latestId } = getJumpTargets(entries, latest, unreadRows, viewport);
  if (viewport.last < 0 || !(hasTop || unread || latestId)) return null;

  const variant = unread ? 'iconOnly' : 'plain';
  return (
    <Row gap="none" testID="thread-jumps" style={[styles.bar, unread && styles.unreadBar]}>
      {hasTop && (
        <JumpButton
          variant={variant}
          icon="chevron-double-up"
          label={t.notes.toTop}
          testID="jump-top"
          onPress={onTop}
        />
      )}
      {unread && (
        <JumpButton
          variant="unread"
          icon={`arrow-${unread.direction}`}
          label={t.notes.unread(unread.count)}
          testID={unread.direction === 'up' ? 'jump-missed' : 'jump-new'}
          onPress={() => onJump(unread.firstId)}
        />
      )}
      {!!latestId && (
        <JumpButton
          variant={variant}
          icon="chevron-double-down"
          label={t.notes.latest}
          testID="jump-latest"
          onPress={() => onJump(latestId)}
        />
      )}
    </Row>
  );
}

interface JumpButtonProps {
  variant: 'plain' | 'unread' | 'iconOnly';
  icon: IconName;
  label: string;
  testID: string;
  onPress: () => void;
}

function JumpButton({ variant, icon, ...button }: JumpButtonProps): ReactElement {
  const styles = useStyles();
  const tone = variant === 'plain' ? 'primary' : 'note';
  const hasText = variant !== 'iconOnly';
  return (
    <Touchable role="button" {...button} style={[styles.button, hasText && styles.wideButton]}>
      <Icon name={icon} size={20} tone={tone} />
      {hasText && (
        <Text variant="row" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {button.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  bar: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colours.primaryTint,
  },
  unreadBar: { backgroundColor: colours.noteBadge },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  wideButton: { flex: 1 },
}));
