import { buildNoteCards, type NoteFilter, searchNoteCards } from '@/domain/tools/notes';
import { buildCoachStep } from '@/tests/support/builders/coach';
import { buildDiaryEntry } from '@/tests/support/builders/diary';
import { buildWin } from '@/tests/support/builders/tools';

const CARDS = buildNoteCards(
  [
    buildWin({
      date: '2027-03-01',
      text: 'Led the closing call.',
      result: 'Fee up 10% (net)',
      witness: 'Odalys',
    }),
  ],
  [buildDiaryEntry({ date: '2027-03-03', summary: 'A long closing.' })],
  [buildCoachStep({ date: '2027-03-02', text: 'Ask for the criteria.' })],
);

function listMatchingKinds(query: string, filter: NoteFilter = 'all') {
  return searchNoteCards(CARDS, filter, query).map(({ kind }) => kind);
}

it('lists every kind of card, newest first', () => {
  expect(listMatchingKinds(' ')).toEqual(['diary', 'step', 'win']);
});

it('assigns a scheduled step to its scheduled day', () => {
  const step = buildCoachStep({ date: '2027-03-02', scheduledDay: '2027-03-04' });

  expect(buildNoteCards([], [], [step])).toMatchObject([{ day: '2027-03-04' }]);
});

it('combines the filter with the query', () => {
  expect(listMatchingKinds('closing', 'diary')).toEqual(['diary']);
});

it('requires every word of the query, in any order', () => {
  expect(listMatchingKinds('closing  led')).toEqual(['win']);
});

it('searches the result and the witness of a win', () => {
  expect(listMatchingKinds('fee odalys')).toEqual(['win']);
});

it('treats regular expression characters as text', () => {
  expect(listMatchingKinds('(net')).toEqual(['win']);
});

it('finds an unanalysed diary by the start of its transcript', () => {
  const cards = buildNoteCards(
    [],
    [buildDiaryEntry({ summary: '', transcript: 'The pitch went well.' })],
    [],
  );

  expect(searchNoteCards(cards, 'all', 'pitch')).toHaveLength(1);
});

it.each([
  ['SOCIETE', 'Société'],
  ['müller', 'Muller'],
  ['orsted', 'Ørsted'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['client’s', "client's"],
])('matches the query "%s" with "%s"', (query, text) => {
  const cards = buildNoteCards([buildWin({ text })], [], []);

  expect(searchNoteCards(cards, 'all', query)).toHaveLength(1);
});
