// What can be tapped in people's text. Only web, mail and phone addresses ever become links.
import { LinkifyIt } from 'linkify-it';

import { findPhoneNumbers } from './phones';
import { withoutOverlaps, type Link } from './spans';

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Most notes hold no address, and never pay for the full search. */
const MAY_HOLD_ADDRESS = /\S\.[^\s\d.]|:\/\/|mailto:/i;

function findAddresses(text: string): Link[] {
  const matches = MAY_HOLD_ADDRESS.test(text) ? linkify.match(text) : null;
  return (matches ?? []).map(({ index, lastIndex, schema, raw, url }) => ({
    start: index,
    end: lastIndex,
    href: schema ? url : `https://${raw}`,
  }));
}

export function findLinks(text: string, region: string | null): Link[] {
  return withoutOverlaps([...findAddresses(text), ...findPhoneNumbers(text, region)]);
}
