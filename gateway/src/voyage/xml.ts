import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { getErrorMessage } from '../errors';
import { hasExcessMatches } from './fileContent';

/** Keys are lower-case local names. Those of attributes start with `@`. */
export type XmlElement = Record<string, unknown>;

const MAX_NESTING_DEPTH = 50;
/** Parsing time follows this count. 2,000 waypoints with every optional attribute stay below it. */
const MAX_MARKUP_COUNT = 150_000;
/** One of these characters marks each tag, attribute and entity reference. */
const MARKUP_CHARACTER = /[<=&]/;
const MAX_TAG_LENGTH = 65_536;
const OVERLONG_TAG = new RegExp(`<[^<>]{${MAX_TAG_LENGTH}}`);
/** The validator's time grows with the square of a run of white space inside a tag. */
const LONG_WHITE_SPACE = /\s{100,}/g;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  // Also decodes numeric character references such as &#248;.
  htmlEntities: true,
  maxNestedTags: MAX_NESTING_DEPTH,
  transformTagName: name => name.toLowerCase(),
  transformAttributeName: name => name.toLowerCase(),
});

const isElement = (value: unknown): value is XmlElement =>
  typeof value === 'object' && value !== null;

/** The parser gives an element without attributes or children as a string. */
const convertNode = (node: unknown): XmlElement => (isElement(node) ? node : {});

/** The parser alone accepts a truncated document, so the syntax is validated first. */
export const parseXml = (text: string): XmlElement => {
  const xml = text.trim().replace(LONG_WHITE_SPACE, ' ');
  if (OVERLONG_TAG.test(xml)) {
    throw new Error(`An XML tag is longer than ${MAX_TAG_LENGTH} characters`);
  }
  if (hasExcessMatches(xml, MARKUP_CHARACTER, MAX_MARKUP_COUNT)) {
    throw new Error(`The XML has more than ${MAX_MARKUP_COUNT} tags, attributes and entities`);
  }
  try {
    SyntaxValidator.validate(xml);
    return convertNode(parser.parse(xml));
  } catch (cause) {
    const location =
      isElement(cause) && typeof cause.line === 'number' ? ` at line ${cause.line}` : '';
    const reason = getErrorMessage(cause).replace(/\s+/g, ' ').slice(0, 200);
    throw new Error(`Invalid or incomplete XML${location}: ${reason}`, { cause });
  }
};

export const listChildren = (element: XmlElement | undefined, name: string): XmlElement[] =>
  [element?.[name.toLowerCase()] ?? []].flat().map(convertNode);

export const findChild = (element: XmlElement | undefined, name: string): XmlElement | undefined =>
  listChildren(element, name)[0];

/** An empty attribute reads as a missing one. */
export const getAttribute = (element: XmlElement | undefined, name: string): string | undefined => {
  const value = element?.[`@${name.toLowerCase()}`];
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : undefined;
};
