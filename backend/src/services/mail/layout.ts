// One plain layout for every e-mail, as text and as HTML. It loads nothing from anywhere.
import { html } from 'hono/html';
import type { Mail } from '../../ports';

interface Link {
  label: string;
  link: string;
}

export interface Content {
  subject: string;
  lead: string;
  /** A code to type, or a link to follow. */
  main: { code: string } | Link;
  footer: string;
  footerLink?: Link;
}

const STYLE = {
  page: 'margin:0;padding:24px 16px;background:#F5F5F7;font:16px/1.5 system-ui,sans-serif',
  card: 'max-width:440px;margin:auto;padding:28px;border-radius:16px;background:white;color:rgb(17,17,23);overflow-wrap:break-word',
  name: 'margin:0;font-size:20px;font-weight:700;color:#033',
  code: 'padding:12px;border-radius:12px;background:#FFF6DF;color:#8A4B00;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center',
  button:
    'display:inline-block;padding:12px 24px;border-radius:24px;background:#033;color:white;font-weight:600;text-decoration:none',
  footer: 'margin-bottom:0;font-size:14px;color:#5B5B7A',
  footerLink: 'display:block;margin-top:8px;color:#033',
};

/** Names and titles are people's own text, and must not add lines to a header or a message. */
const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');

const formatTextLink = ({ label, link }: Link): string => `${label}:\n${link}`;

export function layOut(to: string, { subject, lead, main, footer, footerLink }: Content): Mail {
  const middle =
    'code' in main
      ? html`<p style="${STYLE.code}">${main.code}</p>`
      : html`<p><a href="${main.link}" style="${STYLE.button}">${main.label}</a></p>`;
  const footerAnchor =
    footerLink &&
    html`<a href="${footerLink.link}" style="${STYLE.footerLink}">${footerLink.label}</a>`;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="${STYLE.page}">
        <div style="${STYLE.card}">
          <p style="${STYLE.name}">Porchnote</p>
          <p>${lead}</p>
          ${middle}
          <p style="${STYLE.footer}">${footer} ${footerAnchor}</p>
        </div>
      </body>
    </html>`;
  const paragraphs = [
    oneLine(lead),
    'code' in main ? main.code : formatTextLink(main),
    footer,
    ...(footerLink ? [formatTextLink(footerLink)] : []),
  ];
  return {
    to,
    subject: oneLine(subject),
    text: `${paragraphs.join('\n\n')}\n`,
    html: String(page),
  };
}
