// Photos on the whole screen. Swipes, buttons and arrow keys all move one paged scroll view.
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { NO_ZOOM } from '../../lib/photos/zoom';
import { makeStyles } from '../../theme';
import { Column, IconButton, Overlay, Row, Text } from '../../ui';
import { PhotoPage } from './PhotoPage';
import { QueuedPhotoCard } from './QueuedPhotoCard';
import type { Slide } from './slides';

const ARROW_KEYS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function useArrowKeys(onStep: (step: number) => void): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = ARROW_KEYS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(step);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}

interface PhotoViewerProps {
  slides: readonly Slide[];
  firstId?: string;
  onClose: () => void;
}

export function PhotoViewer({ slides, firstId, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pager = useRef<ScrollView>(null);
  const drawnWidth = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(() => slides.findIndex(({ id }) => id === firstId));
  const [zoom, setZoom] = useState(NO_ZOOM);
  const [isPinching, setPinching] = useState(false);
  const within = (wanted: number): number => Math.max(0, Math.min(slides.length - 1, wanted));
  const index = within(page);
  const queued = slides[index]?.queued;

  function turnTo(pageIndex: number): void {
    setPage(pageIndex);
    setZoom(NO_ZOOM);
    pager.current?.scrollTo({ x: pageIndex * drawnWidth.current, animated: false });
  }
  // Past either end it starts over, so that no button is disabled while it has the focus.
  const step = (by: number): void => turnTo((index + by + slides.length) % slides.length);
  useArrowKeys(step);

  return (
    <Overlay label={t.photos.title} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        testID="viewer"
        style={[
          styles.backdrop,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Row style={styles.bar}>
          <IconButton
            icon="close"
            tone="onPhoto"
            label={t.common.close}
            testID="viewer-close"
            onPress={onClose}
          />
          <Column fill>
            <Text tone="onPhoto" weight="medium" aria-live="polite" testID="viewer-position">
              {t.photos.nth(index + 1, slides.length)}
            </Text>
          </Column>
          {slides.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                tone="onPhoto"
                label={t.photos.previous}
                testID="viewer-previous"
                onPress={() => step(-1)}
              />
              <IconButton
                icon="chevron-right"
                tone="onPhoto"
                label={t.photos.next}
                testID="viewer-next"
                onPress={() => step(1)}
              />
            </>
          )}
        </Row>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          scrollEnabled={zoom.scale === 1 && !isPinching}
          tabIndex={0}
          testID="viewer-pages"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          style={styles.pages}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
          onContentSizeChange={(width) => {
            drawnWidth.current = width / slides.length;
            turnTo(index);
          }}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // While the phone is being turned, the offset still belongs to the old width.
            if (Math.abs(layoutMeasurement.width - drawnWidth.current) > 1) return;
            setPage(Math.round(contentOffset.x / drawnWidth.current));
          }}
        >
          {size.width > 0 &&
            slides.map((slide, each) => (
              <PhotoPage
                key={slide.id}
                slide={slide}
                label={t.photos.nth(each + 1, slides.length)}
                size={size}
                current={each === index}
                zoom={each === index ? zoom : NO_ZOOM}
                onZoom={setZoom}
                onPinchingChange={setPinching}
              />
            ))}
        </ScrollView>
        {queued && (
          <View style={styles.status}>
            <QueuedPhotoCard photo={queued} />
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colours, size, space }) => ({
  backdrop: { flex: 1, backgroundColor: colours.photoBackdrop },
  bar: { minHeight: size.bar, paddingHorizontal: space.sm },
  pages: { flex: 1 },
  status: { width: '100%', maxWidth: size.content, alignSelf: 'center', padding: space.md },
}));
