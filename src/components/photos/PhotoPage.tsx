import type { ReactElement } from 'react';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { Text } from '../../ui';
import type { Slide } from './slides';

const MOST_ZOOM = 4;

interface PhotoPageProps {
  slide: Slide;
  label: string;
  size: { width: number; height: number };
  current: boolean;
}

/** One page of the viewer. The thumbnail lies under the full photo, and stays if that never comes. */
export function PhotoPage({ slide, label, size, current }: PhotoPageProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const thumb = usePhotoUri(slide.thumb);
  const full = usePhotoUri(slide.full);
  const layer = (uri: string, testID: string): ReactElement => (
    <Image
      aria-hidden
      testID={testID}
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View aria-hidden={!current} style={size}>
      <ScrollView
        maximumZoomScale={MOST_ZOOM}
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
      >
        <View accessible role="img" aria-label={label} style={[size, styles.picture]}>
          {!!thumb && thumb !== full && layer(thumb, 'viewer-thumb')}
          {!!full && layer(full, 'viewer-full')}
          {full === undefined && (
            <ActivityIndicator aria-hidden size="large" color={colours.onPhoto} />
          )}
        </View>
      </ScrollView>
      {full === null && (
        <Text tone="onPhoto" centred style={styles.message}>
          {thumb ? t.photos.smallOnly : t.photos.notHere}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  picture: { justifyContent: 'center' },
  message: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.lg,
    backgroundColor: colours.photoBackdrop,
  },
}));
