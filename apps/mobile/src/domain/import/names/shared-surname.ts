import {
  isFamilyName,
  isSurnameParticle,
  joinNameParts,
  lacksSurname,
  parsePersonName,
} from './person-name';

/** Spanish names have two surnames. In other names, the words before the last are middle names. */
function getSharedSurname(name: string, isSpanish: boolean): string {
  if (isFamilyName(name)) return '';
  const words = parsePersonName(name).surname.split(' ');
  const startIndex = isSpanish ? 0 : words.findIndex(isSurnameParticle);
  return words.slice(startIndex).join(' ');
}

/** Completes a leading title: "Mr." and "Mrs. John Smith" are "Mr. John Smith" and "Mrs. Smith". */
function completeTitles(names: readonly string[]): readonly string[] {
  const [firstTitle = '', titledName = '', ...otherNames] = names;
  const { title, firstName, surname } = parsePersonName(titledName);
  if (parsePersonName(firstTitle).firstName !== '' || title === '' || firstName === '')
    return names;

  const name = titledName.slice(title.length + 1);
  const firstPerson = joinNameParts(firstTitle, name);
  const [nextName = '', ...remainingNames] = otherNames;
  // "Mr. and Mrs. John and Jane Smith"
  if (surname === '' && ![name, ''].includes(parsePersonName(nextName).surname)) {
    return [firstPerson, joinNameParts(title, nextName), ...remainingNames];
  }
  if (surname === '' || isSurnameParticle(firstName))
    return [firstPerson, titledName, ...otherNames];
  return [firstPerson, joinNameParts(title, getSharedSurname(name, false)), ...otherNames];
}

/** Gives each bare first name the next surname: "Anna" and "Ben Weber" are both Webers. */
export function copySharedSurnames(names: readonly string[], isSpanish: boolean): string[] {
  if (names.length < 2) return [...names];
  let surname = '';
  const reversedNames = [...completeTitles(names)].reverse().map((name) => {
    if (lacksSurname(name)) return joinNameParts(name, surname);
    surname = getSharedSurname(name, isSpanish);
    return name;
  });
  return reversedNames.reverse();
}
