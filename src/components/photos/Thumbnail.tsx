import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { Icon, Touchable } from '../../ui';
import type { Slide } from './slides';
import { useSending } from './useQueued';

/** Four fit across a phone that is 360 points wide. */
const EDGE = 76;

interface ThumbnailProps {
  slide: Slide;
  position: number;
  count: number;
  testID: string;
  onOpen: () => void;
  onRemove?: () => void;
}

export function Thumbnail({
  slide,
  position,
  count,
  testID,
  onOpen,
  onRemove,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(slide.thumb);
  const { percent, words } = useSending(slide.queued);
  const refused = !!slide.queued?.refusal;
  return (
    <View>
      <Touchable
        role="button"
        label={[t.photos.nth(position, count), words].filter(Boolean).join('. ')}
        testID={testID}
        feedback="fade"
        onPress={onOpen}
        style={styles.tile}
      >
        {uri ? (
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          uri === null && <Icon name="cloud-off-outline" tone="secondary" />
        )}
        {slide.queued && (
          <View
            testID={refused ? 'photo-refused' : 'photo-waiting'}
            style={[styles.disc, styles.status]}
          >
            {refused ? (
              <Icon name="alert-circle" size={18} tone="alert" />
            ) : (
              <Icon name={percent === null ? 'clock-outline' : 'arrow-up'} size={16} />
            )}
          </View>
        )}
        {percent !== null && (
          <View testID="photo-progress" style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          role="button"
          label={t.photos.remove(position)}
          testID={`${testID}-remove`}
          feedback="fade"
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.disc}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** Holds the place of a photo that is being resized here, or sent from another device. */
export function ComingPhoto({ reason }: { reason: 'preparing' | 'onItsWay' }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t.photos[reason]}
      testID="photo-coming"
      style={styles.tile}
    >
      {reason === 'preparing' ? (
        <ActivityIndicator aria-hidden color={colours.secondary} />
      ) : (
        <Icon name="image-sync-outline" tone="secondary" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, space }) => ({
  tile: {
    width: EDGE,
    height: EDGE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    outlineOffset: 2,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
    backgroundColor: colours.well,
  },
  disc: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    boxShadow: shadow.card,
  },
  status: { position: 'absolute', left: space.xs, bottom: space.xs },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  track: {
    position: 'absolute',
    left: space.xxl,
    right: space.sm,
    bottom: space.md,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  bar: { height: space.xs, borderRadius: radius.pill, backgroundColor: colours.primary },
}));
