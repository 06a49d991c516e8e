import { SaxesParser } from 'saxes';
import { type OpenText, slicesOf } from '../csv/rows.ts';
import { FileError } from '../file-error.ts';

const MAX_DEPTH = 16;
const MAX_DOCUMENT_LENGTH = 100_000_000;
/** A year of quarter-hours in one series takes a fifth of this. */
const MAX_ELEMENTS_HELD = 500_000;

export interface XmlElement {
  name: string;
  line: number;
  text: string;
  children: XmlElement[];
}

/** Hands over each child of the root as it closes, and then lets go of it. */
export async function forEachSection(
  text: OpenText,
  onSection: (section: XmlElement) => void,
): Promise<void> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  let held = 0;

  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: /, '').slice(0, 100);
    throw new FileError(`the XML is damaged: ${cause}`, parser.line);
  });
  parser.on('opentag', tag => {
    const { line } = parser;
    if (open.length >= MAX_DEPTH || ++held > MAX_ELEMENTS_HELD) {
      throw new FileError('this part of the XML is too deep or large.', line);
    }
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    open.push({ name, line, text: '', children: [] });
  });
  parser.on('text', content => {
    const element = open.at(-1);
    if (element) element.text += content.trim();
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (!element) return;
    if (open.length === 1) {
      onSection(element);
      held = 0;
    } else open.at(-1)?.children.push(element);
  });

  for await (const slice of slicesOf(text)) {
    if (parser.write(slice).position > MAX_DOCUMENT_LENGTH) {
      throw new FileError('The document is larger than 100 MB.');
    }
  }
  parser.close();
}

export function childrenOf(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter(child => child.name === name);
}

export function childOf(parent: XmlElement, name: string): XmlElement {
  const [child] = childrenOf(parent, name);
  if (child) return child;
  throw new FileError(`this ${parent.name} has no ${name}.`, parent.line);
}
