import { expect, test } from 'vitest';
import { setColumnRole } from '../../../src/domain/import/columns/layout';
import { previewLines, summarizeHouseholds } from '../../support/guest-lists';

test.each([
  'Surname;Given name;No. of guests',
  'last_name;firstName;PARTY SIZE',
  'Name;Vorname;Personen',
  'Nom;Prénom;Nombre',
  'Apellidos;Nombre;Nº de personas',
  'Cognome;Nome;Posti',
  'Achternaam;Voornaam;Aantal',
  'Last name;First name;Estimated headcount',
])('the header "%s" maps a last name, a first name and a party size', (header) => {
  const preview = previewLines([header, 'Poe;Amy;3', 'Orr;Cal;1']);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 3', 'Cal Orr | 1']);
});

test.each([
  [
    'a surname prefix',
    ['Achternaam;Tussenvoegsel;Voornaam', 'Berg;van den;Joost'],
    'Joost van den Berg | 1',
  ],
  ['two surnames', ['Nombre;Apellido 1;Apellido 2', 'José;Peña;Ruiz'], 'José Peña Ruiz | 1'],
  ['numbered guests', ['Guest 1;Guest 2;Guest 3', 'Amy Poe;Rob Tan;+1'], 'Amy Poe | Rob Tan | 3'],
  ['repeated name headings', ['First;Last;First;Last', 'Amy;Poe;Rob;Tan'], 'Amy Poe | Rob Tan | 2'],
  [
    'a partner, last name first',
    ['Nom;Prénom;Nom du conjoint;Prénom du conjoint', 'Petit;Luc;Morel;Eva'],
    'Luc Petit | Eva Morel | 2',
  ],
  [
    'shuffled companion columns',
    [
      'Name;Child first name;Partner last name;Child last name;Partner first name',
      'Amy Poe;Tim;Tan;Poe;Rob',
    ],
    'Amy Poe | Rob Tan | Tim Poe | 3',
  ],
  ['adult and child counts', ['Name;Adults;Children', 'The Poes;2;3'], 'The Poes | 5'],
  ['children with ages', ['Name;Children', 'Amy Poe;Tim (5), Mia (3)'], 'Amy Poe | Tim | Mia | 3'],
  [
    'a plus-one flag beside a name',
    ['Name;Plus one?;Plus one name', 'Amy Poe;Yes;Rob Tan'],
    'Amy Poe | Rob Tan | 2',
  ],
  ['an undecided plus-one', ['Name;Plus one', 'Amy Poe;Not sure'], 'Amy Poe | 2'],
  ['a sum in a count cell', ['Name;Seats', 'Amy Poe;2 adults, 1 child'], 'Amy Poe | 3'],
  ['a count below the number of names', ['Name;Seats', 'Amy & Rob Poe;1'], 'Amy Poe | Rob Poe | 2'],
  ['a display name', ['First name;Last name;Display name', 'Robert;Poe;Bob'], 'Robert Poe | 1'],
  ['a table number', ['Name;Table number', 'Amy Poe;7'], 'Amy Poe | 1'],
  ['a Markdown table', ['| Name | Seats |', '| --- | --- |', '| Amy Poe | 2 |'], 'Amy Poe | 2'],
  ['a delimiter hint', ['sep=;', 'Gast;Anzahl', 'Wolf, Eva;2'], 'Eva Wolf | 2'],
])('a list with %s is read', (_, lines, expected) => {
  expect(summarizeHouseholds(previewLines(lines))).toEqual([expected]);
});

test.each([
  ['row numbers', ['1\tAmy Poe\t3', '2\tCal Orr\t1']],
  ['email addresses first', ['amy@example.com,Amy,Poe,3', 'cal@example.com,Cal,Orr,1']],
  ['categories', ['Amy Poe\tFamily\t3', 'Cal Orr\tFriends\t1']],
  ['towns', ['Amy Poe\tNew York\t3', 'Cal Orr\tSan Diego\t1']],
  ['headings in another language', ['Imię i nazwisko;Liczba osób', 'Amy Poe;3', 'Cal Orr;1']],
])('columns are inferred from their values in a table with %s', (_, lines) => {
  expect(summarizeHouseholds(previewLines(lines))).toEqual(['Amy Poe | 3', 'Cal Orr | 1']);
});

test.each([
  'No plus one',
  'keine Begleitung',
  'Sans conjoint',
  'Sin acompañante',
  'Senza accompagnatore',
  'Geen partner',
])('the partner "%s" adds no guest', (cell) => {
  const preview = previewLines(['Name;Partner', `Amy Poe;${cell}`]);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 1']);
});

test.each(['Will you bring a plus one?', 'Are you bringing a +1?'])(
  'the question "%s" counts an unnamed plus-one',
  (heading) => {
    const preview = previewLines([
      `Name;${heading};Plus one name`,
      'Amy Poe;Yes;Rob Tan',
      'Cal Orr;Yes;',
    ]);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Tan | 2', 'Cal Orr | 2']);
  },
);

test.each(['Faire-part n°', 'Groupe familial', 'Gruppo familiare', 'Familiengruppe'])(
  'the column "%s" groups rows',
  (heading) => {
    const preview = previewLines([`Name;${heading}`, 'Amy Poe;1', 'Rob Tan;1', 'Cal Orr;2']);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Tan | 2', 'Cal Orr | 1']);
  },
);

test.each([
  ['Invitation sent', '12/01/2027', '14/01/2027'],
  ['Einladung', '12.01.', '14.01.'],
  ['Faire-part envoyé', '2027-01-12', '2027-01-14'],
  ['Faire-part', 'Envoyé', 'Remis'],
])('the column "%s" with the value "%s" groups no rows', (heading, value, otherValue) => {
  const preview = previewLines([
    `Name;${heading}`,
    `Amy Poe;${value}`,
    `Rob Tan;${value}`,
    `Cal Orr;${otherValue}`,
  ]);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 1', 'Rob Tan | 1', 'Cal Orr | 1']);
});

test('two lists side by side are both imported', () => {
  const preview = previewLines(["Bride's side,Groom's side", 'Amy Poe,Cal Orr + 1', ',Gus Lam']);

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 1', 'Cal Orr | 2', 'Gus Lam | 1']);
});

test('a budget gives no households', () => {
  expect(previewLines(['Item,Estimate', 'Venue,2400', 'Flowers,600']).households).toEqual([]);
});

test('a chosen mapping replaces the detected one', () => {
  const preview = previewLines(['Name;Table', 'Amy Poe;4'], { roles: ['name', 'partySize'] });

  expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 4']);
});

test('setColumnRole takes the role of full names from the other name columns', () => {
  const layout = { roles: ['firstName', 'lastName', 'ignored'] };

  expect(setColumnRole(layout, 2, 'name').roles).toEqual(['ignored', 'ignored', 'name']);
});
