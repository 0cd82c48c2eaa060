import type { Guest } from '@rsvp/contract';
import { foldText } from './search-text';
import { formatList } from './text-format';

const NON_NAME_WORDS = new Set(
  `the mr mrs ms mx miss dr prof rev sir lady lord herr frau m mme mlle sr sra sig dhr mevr
   family familie famille familia famiglia fam les los die de
   aunt auntie aunty uncle cousin grandma grandpa granny grandad nana
   tante onkel oom oncle oma opa mamie papi tia tio abuela abuelo zia zio nonna nonno`.split(/\s+/),
);

/** Returns the first name, or the whole name where its first word may not be one. */
function getGreetingName(name: string): string {
  const [firstWord = name] = name.split(' ');
  // The pattern excludes initials, "Smith, John" and scripts that put the family name first.
  const isPlainWord = /^[a-z][a-z'-]+$/.test(foldText(firstWord));
  const isFamily = / family$/i.test(name);
  return isPlainWord && !isFamily && !NON_NAME_WORDS.has(foldText(firstWord)) ? firstWord : name;
}

/** Returns "Anna, Ben and Mia". A household's label is private, so messages use these names. */
export function formatGreetingNames(guests: readonly Guest[]): string {
  return formatList(guests.map((guest) => getGreetingName(guest.name)));
}
