import { parse, type TNode } from 'txml/txml';
import { RecordingError } from '@/logic/recording/RecordingError';
import { createDamagedFileError } from './fileErrors';

export type XmlElement = TNode;

/** The text of each leaf element by its local name. */
export type XmlFields = Record<string, string | undefined>;

const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const ISO_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const COMMENT_OR_LEAF_PATTERN = /<!--[^]*?(?:-->|$)|<(?:[\w.-]+:)?(\w+)(?:\s[^<>]*)?>([^<]+)<\//g;
const MAX_QUOTED_VALUE_LENGTH = 40;

function getLocalName({ tagName }: XmlElement): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

/** txml treats these as HTML raw-text elements, and restarts at the beginning of the text when one is unclosed. */
function hasUnclosedRawTextElement(text: string): boolean {
  return ['script', 'style'].some((name) =>
    new RegExp(`<${name}(?![\\w:.-])`).test(text.slice(text.lastIndexOf(`</${name}>`) + 1)),
  );
}

function hasClosingTag(text: string, tagName: string): boolean {
  const index = text.lastIndexOf(`</${tagName}`);
  return index >= 0 && /^\s*>/.test(text.slice(index + `</${tagName}`.length));
}

export function parseXmlRoot(text: string): XmlElement {
  if (text.includes('<!ENTITY')) {
    throw new RecordingError(
      'XML must not declare entities',
      "This file declares XML entities, which a watch's export never does, so it wasn't opened.",
    );
  }
  if (hasUnclosedRawTextElement(text)) throw createDamagedFileError('a script or style element is unclosed');
  const root = parse(text, { noChildNodes: [] }).find(
    (node): node is XmlElement => typeof node !== 'string' && !node.tagName.startsWith('?'),
  );
  // txml accepts a truncated document, which would import part of a game as the whole.
  if (!root || (root.children.length > 0 && !hasClosingTag(text, root.tagName))) {
    throw createDamagedFileError('the XML root element is missing or unclosed');
  }
  return root;
}

/** Returns the elements that the sequence of local names in `path` selects below `parent`. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap((element) =>
        element.children.filter(
          (child): child is XmlElement => typeof child !== 'string' && getLocalName(child) === name,
        ),
      ),
    [parent],
  );
}

/** Flattens the descendants of `element`, because each vendor nests its extensions differently. */
export function collectFields(element: XmlElement, fields: XmlFields = {}): XmlFields {
  const { children } = element;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') continue;
    const content = child.children[0];
    if (typeof content === 'string') fields[getLocalName(child)] = content;
    else collectFields(child, fields);
  }
  return fields;
}

/**
 * Makes the parser keep the content of each `localName` element as text, for `scanFields`. Building nodes for the
 * ten or so descendants of every TCX trackpoint takes four times as long without a JIT.
 */
export function deferElementContent(text: string, localName: string): string {
  const name = `(?:[\\w.-]+:)?${localName}`;
  return text
    .replace(new RegExp(`<${name}(?:\\s(?:[^<>]*[^<>/])?)?>`, 'g'), '$&<![CDATA[')
    .replace(new RegExp(`</${name}\\s*>`, 'g'), ']]>$&');
}

/** The counterpart of `collectFields` for an element that went through `deferElementContent`. */
export function scanFields(element: XmlElement): XmlFields {
  const content = element.children.join('');
  const fields: XmlFields = {};
  for (let match; (match = COMMENT_OR_LEAF_PATTERN.exec(content));) {
    if (match[1]) fields[match[1]] = match[2].trim();
  }
  return fields;
}

function createValueError(valueKind: string, text: string, example: string): RecordingError {
  const quotedValue = `"${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}"`;
  return new RecordingError(
    `a ${valueKind} must have the form ${example}, received ${quotedValue}`,
    `This file has a ${valueKind} that can't be read: ${quotedValue}. It should look like ${example}.`,
  );
}

/** Returns undefined for a missing value, which exporters write as no element, an empty one or "NaN". */
export function parseNumber(text: string | null | undefined): number | undefined {
  if (!text) return undefined;
  const value = Number(text);
  if (Number.isFinite(value)) return value;
  if (/^(nan|null|[+-]?inf(inity)?)$/i.test(text)) return undefined;
  throw createValueError('number', text, '51.55');
}

/** Rewrites an ISO 8601 time in the only format that ECMAScript specifies. With no offset it is UTC, as in GPX. */
function normalizeTime(text: string): string {
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match) return '';
  const [, date, time, fraction = '', offsetHours, offsetMinutes = '00'] = match;
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  return `${date}T${time.padEnd(8, ':00')}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`;
}

/** Returns epoch milliseconds. */
export function parseTime(text: string): number {
  const t = Date.parse(UTC_TIME_PATTERN.test(text) ? text : normalizeTime(text));
  if (Number.isNaN(t)) throw createValueError('time', text, '2026-09-06T10:00:00Z');
  return t;
}
