import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Row } from '../../ui';
import { PhotoViewer } from './PhotoViewer';
import type { Slide } from './slides';
import { Thumbnail } from './Thumbnail';

interface PhotoStripProps {
  slides: readonly Slide[];
  /** Of each thumbnail. */
  testID: string;
  onRemove?: (slide: Slide) => void;
  /** Keeps to one line, where a keyboard leaves no room for two. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Thumbnails that open the viewer. */
export function PhotoStrip({
  slides,
  testID,
  onRemove,
  scroll,
  children,
}: PhotoStripProps): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  if (openId && !slides.some(({ id }) => id === openId)) setOpenId(null);
  const thumbnails = (
    <Row wrap={!scroll}>
      {slides.map((slide, index) => (
        <Thumbnail
          key={slide.id}
          slide={slide}
          position={index + 1}
          count={slides.length}
          testID={testID}
          onOpen={() => {
            Keyboard.dismiss();
            setOpenId(slide.id);
          }}
          onRemove={onRemove && (() => onRemove(slide))}
        />
      ))}
      {children}
    </Row>
  );
  return (
    <>
      {scroll ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={ONE_LINE}>
          {thumbnails}
        </ScrollView>
      ) : (
        thumbnails
      )}
      {openId && <PhotoViewer slides={slides} firstId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}

const ONE_LINE = { flexGrow: 0, flexShrink: 0 };
