/** HTML or XML in which all text has been escaped. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | null | MarkupValue[];

// XML forbids these two noncharacters, even as references. Stored text has no control characters.
const NONCHARACTERS = /[\uFFFE\uFFFF]/g;

const escapeText = (text: string): string =>
  text
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)
    .replace(NONCHARACTERS, '\uFFFD');

const serializeValue = (value: MarkupValue): string => {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.source : escapeText(String(value));
};

/** A template tag that escapes every value that is not itself `Markup`. */
export const markup = (parts: TemplateStringsArray, ...values: MarkupValue[]): Markup => ({
  source: String.raw({ raw: parts }, ...values.map(serializeValue)),
});
