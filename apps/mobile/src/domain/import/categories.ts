import { createPhraseSet, getWords, normalizePhrase } from './vocabulary';

/** Words for a side, a circle or a part of the day. They describe many households at once. */
const CATEGORY_WORDS = createPhraseSet({
  en: 'bride, brides, groom, grooms, both, mutual, side, family, families, friend, friends, relative, relatives, parents, grandparents, siblings, cousins, aunts, uncles, work, office, colleague, colleagues, coworkers, workers, school, college, uni, university, neighbours, neighbors, bridesmaid, bridesmaids, groomsman, groomsmen, bridal, wedding, guests, kids, children, adults, evening, daytime, ceremony, reception, list, other, others, maybe, maybes, vip, table, tier',
  de: 'braut, bräutigam, bräutigams, beide, seite, familie, freunde, verwandte, verwandtschaft, eltern, arbeit, kollegen, arbeitskollegen, schule, studium, verein, nachbarn, trauzeugen, gäste, tagesgäste, abendgäste, kinder, sonstige, tisch, hochzeit',
  fr: 'mariée, mariés, côté, famille, amis, amies, travail, collègues, voisins, témoins, invités, enfants, autres, soirée, mariage',
  es: 'novia, novio, ambos, lado, familia, familiares, amigos, amigas, primos, tíos, trabajo, compañeros, universidad, vecinos, padrinos, invitados, niños, otros, mesa',
  it: 'sposa, sposo, entrambi, lato, famiglia, parenti, amici, amiche, cugini, lavoro, colleghi, vicini, testimoni, invitati, bambini, altri, tavolo, matrimonio',
  nl: 'bruid, bruidegom, vrienden, vriendinnen, werk, collega, collegas, studie, buren, getuigen, gasten, daggast, daggasten, avondgast, avondgasten, avond, kinderen, overig, tafel, bruiloft',
});

/** Words that may accompany a category word, as in "Friends of the bride". */
const MODIFIERS = createPhraseSet({
  en: 'a, b, c, s, the, of, and, from, my, our, his, her, close, extended, immediate, old, high, co, party, day, all, only, mum, mom, dad',
  de: 'der, des, von, und, meine, unsere',
  fr: 'de, du, la, les, et, marié',
  es: 'del, y',
  it: 'della, dello, di, e',
  nl: 'van, en, kant',
});

const LIST_TITLES = createPhraseSet({
  en: 'guest list, guestlist, invite list, invitation list, wedding',
  de: 'gästeliste, hochzeit, hochzeitsgäste, einladungsliste',
  fr: 'liste, mariage, invités',
  es: 'lista de, nuestra boda, boda de, invitados',
  it: 'elenco, matrimonio, nozze, invitati',
  nl: 'gastenlijst, bruiloft, huwelijk, genodigden',
});

// "Sarah's side" and "Tom's work friends"
const POSSESSIVE_CATEGORY =
  /^\S+['’]s? (\w+ )?(side|family|friends|guests|list|colleagues|co-?workers|relatives)$/i;
const NUMBERED_CATEGORY = /^(table|tier|list|tisch|mesa|tavolo|tafel) \d+$/i;

/** Returns true for text such as "Bride", "Work friends" or "Table 4". */
export function isCategory(text: string): boolean {
  if (POSSESSIVE_CATEGORY.test(text) || NUMBERED_CATEGORY.test(text)) return true;
  // Without its accent, the French word for a groom is the name Marie.
  if (/^mari[éÉ]$/i.test(text)) return true;
  const words = getWords(text).filter((word) => !MODIFIERS.has(word));
  return words.length > 0 && words.every((word) => CATEGORY_WORDS.has(word));
}

/** Returns true for text such as "Nora and Elias: guest list". */
export function isListTitle(text: string): boolean {
  const paddedText = ` ${normalizePhrase(text)} `;
  return [...LIST_TITLES].some((title) => paddedText.includes(` ${title} `));
}
