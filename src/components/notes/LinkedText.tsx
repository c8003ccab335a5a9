// What someone wrote: selectable, with its links and phone numbers ready to tap.
import { getLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { findLinks } from '../../lib/text/links';
import { withoutOverlaps, type Link, type Span } from '../../lib/text/spans';
import { showToast, Text } from '../../ui';
import type { TextProps } from '../../ui/Text';

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Stretches that stand out without being links: a note's mentions. */
  marks?: readonly Span[];
}

const region = getLocales()[0].regionCode;

/** A browser gets a real anchor, with its keyboard handling and context menu. */
function opening(href: string): object {
  if (Platform.OS !== 'web') {
    const refused = (): void => showToast({ text: t.notes.cannotOpen });
    return { role: 'link', onPress: () => Linking.openURL(href).catch(refused) };
  }
  const newTab = /^http/i.test(href) && { hrefAttrs: { target: '_blank', rel: 'noreferrer' } };
  return { href, ...newTab };
}

export function LinkedText({ text, marks = [], ...look }: LinkedTextProps): ReactElement {
  const links = useMemo(() => findLinks(text, region), [text]);
  const pieces: ReactNode[] = [];
  let at = 0;
  for (const span of withoutOverlaps<Link | Span>([...links, ...marks])) {
    pieces.push(
      text.slice(at, span.start),
      <Text
        key={span.start}
        variant={look.variant}
        tone="link"
        {...('href' in span
          ? { weight: look.weight, style: styles.link, testID: 'link', ...opening(span.href) }
          : { weight: 'medium', testID: 'mention' })}
      >
        {text.slice(span.start, span.end)}
      </Text>,
    );
    at = span.end;
  }
  return (
    <Text selectable {...look}>
      {pieces}
      {text.slice(at)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
