// Pinch-to-zoom for one photo. iOS zooms a ScrollView natively and a browser zooms the page, but
// Android's ScrollView has no zoom, so there the touches are handled here.
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import {
  applyTouchMove,
  clampTranslation,
  MAX_ZOOM_SCALE,
  type Point,
  type Size,
  type Zoom,
} from '../../lib/photos/zoom';

export interface ZoomProps {
  size: Size;
  /** Android only. The parent holds it, and disables paging while zoomed or pinching. */
  zoom: Zoom;
  onZoom: (update: (zoom: Zoom) => Zoom) => void;
  onPinchingChange: (isPinching: boolean) => void;
}

interface ZoomViewProps extends ZoomProps {
  imageSize: Size;
  children: ReactNode;
}

export function ZoomView(props: ZoomViewProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidZoomView {...props} />;
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      showsVerticalScrollIndicator={false}
      showsHorizontalScrollIndicator={false}
    >
      {props.children}
    </ScrollView>
  );
}

function AndroidZoomView(props: ZoomViewProps): ReactElement {
  const { size, imageSize, zoom, onZoom, onPinchingChange, children } = props;
  const centre = useRef<Point>({ x: 0, y: 0 });
  const previousTouches = useRef<Point[]>([]);

  const getTouches = ({ nativeEvent }: GestureResponderEvent): Point[] =>
    nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - centre.current.x,
      y: pageY - centre.current.y,
    }));

  function handleTouchStart(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY, touches } = event.nativeEvent;
    centre.current = {
      x: pageX - locationX + size.width / 2,
      y: pageY - locationY + size.height / 2,
    };
    previousTouches.current = getTouches(event);
    onPinchingChange(touches.length > 1);
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const previous = previousTouches.current;
    const current = getTouches(event);
    previousTouches.current = current;
    onZoom((value) => clampTranslation(applyTouchMove(value, previous, current), imageSize, size));
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View
      testID="zoom-view"
      style={styles.viewport}
      // Claims the first touch, or Modal would keep the second. The pager still intercepts swipes.
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={() => onPinchingChange(false)}
      onResponderTerminate={() => onPinchingChange(false)}
    >
      <View testID="zoom-content" style={[styles.content, { transform }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  // Makes the untransformed parent the touch target, which locationX and locationY refer to.
  content: { pointerEvents: 'none' },
});
