import { parsePartySize, parseUnnamedGuests } from './counts';

const FIELD_LABEL =
  /\b(?:e-?mail|mailto|t[eé]l[eé]?(?:phone|fono?|foon)?|phone|mobile?|cell|handy|add?ress?e?)(?:\.?:|\.(?= ?[+\d(]))/gi;
const EMAIL_ADDRESS = /[^\s<>()[\],;:@]{1,64}@[^\s<>()[\],;]+/g;
const WEB_ADDRESS = /(?:https?:\/\/|www\.)[^\s)]+/gi;
// At least 7 digits, with an optional country code or area code in parentheses.
const PHONE_NUMBER = /(?:\((?=\+?\d{1,5}\)))?\+?\d(?:[ ./()\u2011–-]{0,2}\d){6,}/g;

const STREET_ADDRESS = new RegExp(
  [
    // 12 Elm Street; 3 bis, rue des Lilas
    /(?<!\+ ?)\b\d{1,6}(?:[a-z]| bis)?,? (?:[^\s,&+]+ ){0,4}?(?:street|st|road|rd|avenue|ave|av|lane|ln|drive|dr(?!\.? [a-z])|way|close|court|ct|crescent|place|pl|terrace|square|gardens|circle|highway|boulevard|blvd|bd|rue|chemin|allée|impasse|route|quai)\b/,
    // Hauptstraße 5; Berliner Str. 12; Kerkstraat 3
    /(?:(?:[^\s,(]+er )?(?:stra(?:ß|ss)e|str\.?|weg|platz|gasse|allee)|[^\s,(]{1,40}(?:stra(?:ß|ss)e|str\.?|weg|platz|gasse|allee|damm|straat|laan|plein|gracht|kade|singel|dijk)) ?\d/,
    // Calle Mayor 5; Via Roma, 12
    /\b(?:(?:calle|avenida|avda\.?|paseo|carrer|via|viale|piazza|corso) |c\/)[^\d\n+&(]{2,40}\d/,
    /\b(?:p\.? ?o\.? box|postfach|postbus|apartado) \d/,
    /[,\n] ?(?:flat|apt\.?|apartment|unit|suite) #?\d/,
    // Any other street, recognised by the postcode after it: ", Am Markt 3, 12345 Berlin"
    /[,\n(] ?(?:[^,\n]{1,40} \d{1,4}[a-z]?[,\n] ?)?\d{4,5} [^\s\d]/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);
// British, Canadian and US postcodes follow the town, so they do not show where an address starts.
const TRAILING_POSTCODE = /\b(?:[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]|[A-Z]{2} \d{5})\b/;
const EMPTY_BRACKETS = /[(<[][ ,;/|-]*[)>\]]/g;
const SEPARATOR = /[\s,;:/|(–—-]/;

function trimSeparators(text: string): string {
  let endIndex = text.length;
  while (SEPARATOR.test(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex).replace(/^[\s,;:/|–—-]+/, '');
}

function findStreetIndex(text: string): number {
  const streetIndex = text.search(STREET_ADDRESS);
  if (streetIndex !== -1) return streetIndex;
  // ", 9 Broadway" is a street, but ", 2 children" is not.
  const match = /[,\n] ?(\d+[a-z]? [^\s,]+)/.exec(text);
  const count = parsePartySize(match?.[1] ?? '') ?? parseUnnamedGuests(match?.[1] ?? '');
  return match === null || count !== null ? -1 : match.index;
}

function removePostalAddress(text: string): string {
  const streetIndex = findStreetIndex(text);
  if (streetIndex !== -1) return text.slice(0, streetIndex);
  const postcodeIndex = text.search(TRAILING_POSTCODE);
  if (postcodeIndex === -1) return text;
  return text
    .slice(0, postcodeIndex)
    .split(text.includes('\n') ? '\n' : ',', 1)
    .join('');
}

/** Removes email, web and street addresses and phone numbers. A street address ends the text. */
export function removeContactDetails(text: string): string {
  if (!/[\d@:]|www\./i.test(text)) return text;
  const remainder = text
    .replace(FIELD_LABEL, '')
    .replace(WEB_ADDRESS, '')
    .replace(EMAIL_ADDRESS, '')
    .replace(PHONE_NUMBER, '');
  const beforeAddress = removePostalAddress(remainder);
  if (beforeAddress === text) return text;
  return trimSeparators(beforeAddress.replace(EMPTY_BRACKETS, '').replace(/ {2,}/g, ' '));
}
