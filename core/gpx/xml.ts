import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { GpxError } from './file.ts';

/** Attributes under `@name`, and child elements as lists. An element that holds only text is a string. */
export type XmlElement = string | { [key: string]: XmlElement[] | string | undefined };

const PARSER_OPTIONS = {
  ignoreAttributes: (name: string) => name !== 'lat' && name !== 'lon',
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Without this, numeric references such as &#228; stay as they are.
  htmlEntities: true,
  isArray: (_name: string, _path: unknown, _isLeaf: boolean, isAttribute: boolean) => !isAttribute,
  // Heights, times and heart rates are most of a recording, and none of them is used.
  stopNodes: ['gpx.trk.trkseg.trkpt', 'gpx.rte.rtept'],
};

export function childrenOf(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = typeof element === 'object' ? element[name] : undefined;
  return Array.isArray(children) ? children : [];
}

export function attributeOf(element: XmlElement, name: string): string | undefined {
  const value = typeof element === 'object' ? element[`@${name}`] : undefined;
  return typeof value === 'string' ? value : undefined;
}

export function textOf(element: XmlElement | undefined): string {
  const text = typeof element === 'object' ? element['#text'] : element;
  return typeof text === 'string' ? text : '';
}

/** The parser forgives a file that was cut short, which would give part of a route as if it were all. */
function checkWellFormed(xml: string): void {
  if (xml === '') throw new GpxError('This file is empty.');
  if (xml.startsWith('PK') || xml.startsWith('\u001F')) {
    throw new GpxError('This is a compressed file. Unpack it, and open the GPX file inside.');
  }
  if (/<\0+[?g]\0/.test(xml.slice(0, 20)))
    throw new GpxError('This file is saved as UTF-16. Save it as UTF-8.');
  if (!/<([\w-]+:)?gpx[\s>/]/.test(xml)) throw new GpxError('This is not a GPX file.');
  if (!/<\/([\w-]+:)?gpx\s*>|<gpx[^>]*\/>/.test(xml)) {
    throw new GpxError('This GPX file stops before its end. Download or export it again.');
  }
}

export function readGpxElement(text: string): XmlElement {
  const xml = text.trim();
  checkWellFormed(xml);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) {
    throw new GpxError(
      `This GPX file is damaged at line ${verdict.err.line}: ${verdict.err.msg.slice(0, 120)}`,
    );
  }
  let roots: XmlElement[];
  try {
    roots = childrenOf(new XMLParser(PARSER_OPTIONS).parse(xml), 'gpx');
  } catch (cause) {
    throw new GpxError(`This GPX file cannot be read: ${(cause as Error).message}`, { cause });
  }
  if (roots.length > 1) throw new GpxError('This file holds several GPX files in a row. Save them apart.');
  if (roots[0] === undefined) throw new GpxError('This is not a GPX file.');
  return roots[0];
}
