import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import type { Size } from '../../lib/photos/zoom';
import { makeStyles, useTheme } from '../../theme';
import { Text } from '../../ui';
import type { Slide } from './slides';
import { ZoomView, type ZoomProps } from './ZoomView';

interface PhotoPageProps extends ZoomProps {
  slide: Slide;
  label: string;
  current: boolean;
}

/** One page of the viewer. The thumbnail lies under the full photo, and stays if that never comes. */
export function PhotoPage(props: PhotoPageProps): ReactElement {
  const { slide, label, size, current, ...zoomProps } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const thumb = usePhotoUri(slide.thumb);
  const full = usePhotoUri(slide.full);
  const [imageSize, setImageSize] = useState<Size>();
  const layer = (uri: string, testID: string): ReactElement => (
    <Image
      aria-hidden
      testID={testID}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise decode a local file at the size of the view, and zoom into that.
      resizeMethod="scale"
      onLoad={({ nativeEvent }) => setImageSize(nativeEvent.source)}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <View aria-hidden={!current} style={size}>
      <ZoomView size={size} imageSize={imageSize ?? size} {...zoomProps}>
        <View accessible role="img" aria-label={label} style={[size, styles.picture]}>
          {!!thumb && thumb !== full && layer(thumb, 'viewer-thumb')}
          {!!full && layer(full, 'viewer-full')}
          {full === undefined && (
            <ActivityIndicator aria-hidden size="large" color={colours.onPhoto} />
          )}
        </View>
      </ZoomView>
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
