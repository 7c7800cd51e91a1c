import { correctTimeLeft } from '../alertText';

const END_TIME = '2027-01-11T04:00:00Z';
const ALERT = {
  fireAt: '2027-01-11T01:00:00Z',
  title: '3 hours left · last seen $40.00',
  body: 'Rookie — $40.00 — 3 hours left',
};

function correctAlertAt(time: string, alert = ALERT) {
  return correctTimeLeft(alert, END_TIME, Date.parse(`2027-01-11T${time}Z`));
}

it.each([
  ['01:00:30', '3 hours left · last seen $40.00'],
  ['01:03:00', '2 hours 57 minutes left · last seen $40.00'],
  ['03:59:00', '1 minute left · last seen $40.00'],
  ['03:59:40', '20 seconds left · last seen $40.00'],
])('at %s the title is "%s"', (time, expectedTitle) => {
  expect(correctAlertAt(time).title).toBe(expectedTitle);
});

it.each([
  ['Rookie — $40.00 — 3 hours left', 'Rookie — $40.00 — 2 hours left'],
  [
    'Film — 3 hours left — $40.00 — 3 hours left',
    'Film — 3 hours left — $40.00 — 2 hours left',
  ],
  [
    'Rookie — $40.00 — 3 hours left, and 4 more by 10:05 PM',
    'Rookie — $40.00 — 2 hours left, and 4 more by 10:05 PM',
  ],
])('changes only the time left in the body "%s"', (body, expectedBody) => {
  expect(correctAlertAt('02:00:00', { ...ALERT, body }).body).toBe(
    expectedBody,
  );
});
