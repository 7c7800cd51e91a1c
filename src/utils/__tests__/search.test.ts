import { searchItems } from '../search';

const ITEMS = [
  { title: '1999 Pokémon Holo #4 Mint 9', variation: '' },
  { title: '2018 Chrome Refractor Rookie', variation: '' },
  { title: "1992 O'Pee All-Star <b>Gold</b> & Silver", variation: '' },
  { title: 'Tromsø Match Programme', variation: '' },
  { title: 'Card Sleeves', variation: 'Colour: Teal' },
];

describe('searchItems', () => {
  it.each([
    ['another case', 'CHROME', 1],
    ['another word order', 'rookie 2018', 1],
    ['an incomplete word', 'refrac', 1],
    ['extra spaces', '  chrome\u00a0 rookie ', 1],
    ['an omitted accent', 'pokemon', 0],
    ['a decomposed accent', 'poke\u0301mon', 0],
    ['a curly apostrophe', 'o’pee', 2],
    ['an omitted apostrophe', 'opee', 2],
    ['an omitted hyphen', 'all star', 2],
    ['markup characters', '<b> &', 2],
    ['a letter with a stroke', 'tromso', 3],
    ['the variation', 'sleeves teal', 4],
  ])('matches a query with %s', (_description, query, expectedIndex) => {
    expect(searchItems(ITEMS, query)).toEqual([ITEMS[expectedIndex]]);
  });

  it.each(['chrome pokemon', '.*'])('matches nothing for %j', query => {
    expect(searchItems(ITEMS, query)).toEqual([]);
  });

  it('matches every item for a blank query', () => {
    expect(searchItems(ITEMS, ' ')).toEqual(ITEMS);
  });
});
