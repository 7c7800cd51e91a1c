import {
  isAuthorizationLink,
  parseItemLink,
  readQueryParameter,
} from '../deepLinks';

it.each([
  ['goingtwice://item/3f2c-9a', '3f2c-9a'],
  ['goingtwice://item/3f2c-9a/', '3f2c-9a'],
  ['goingtwice://item/3f2c-9a?source=widget', '3f2c-9a'],
  ['goingtwice://item/', null],
  ['goingtwice://item/../account', null],
  ['https://example.com/item/3f2c-9a', null],
])('parseItemLink(%j) returns %j', (url, expectedItemId) => {
  expect(parseItemLink(url)).toBe(expectedItemId);
});

it.each([
  ['goingtwice://marketplace?code=a', true],
  ['goingtwice://marketplace/?code=a', true],
  ['goingtwice://marketplaces?code=a', false],
  ['goingtwice://item/3f2c-9a', false],
])('isAuthorizationLink(%j) returns %s', (url, expectedResult) => {
  expect(isAuthorizationLink(url)).toBe(expectedResult);
});

it.each([
  ['?state=s&code=a%2Bb', 'a+b'],
  ['?code=abc==&state=s', 'abc=='],
  ['?code=abc#fragment', 'abc'],
  ['?error_code=abc', null],
  ['?code=&state=s', null],
  ['?code=%E0%A4%A', null],
])('readQueryParameter reads the code in %j as %j', (query, expectedCode) => {
  expect(readQueryParameter(`goingtwice://marketplace${query}`, 'code')).toBe(
    expectedCode,
  );
});
