import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCoordinates } from './coordinates.ts';

test('field case: a search for +015.14440,+120.34964 goes to 15.1444, 120.34964', () => {
  expect(readCoordinates('+015.14440,+120.34964')).toEqual({ lat: 15.1444, lng: 120.34964 });
});

test.each([
  ['43.7392, 7.428', 43.7392, 7.428],
  ['  43.7392\t7.428\n', 43.7392, 7.428],
  ['(-33.8568, 151.2153)', -33.8568, 151.2153],
  ['−33.8568; −70.6', -33.8568, -70.6],
  ['40.7 -74.0', 40.7, -74],
  ['43, 7', 43, 7],
  ['43,7392 7,428', 43.7392, 7.428],
  ['43,7392, 7,428', 43.7392, 7.428],
  ['43,7392,7,428', 43.7392, 7.428],
  ['３５．６８，１３９．７６', 35.68, 139.76],
  ['\u200e43.7392,\u00a07.428', 43.7392, 7.428],
  ['33.8568° S, 151.2153° E', -33.8568, 151.2153],
  ['n40.7 w74.0', 40.7, -74],
  ['74.0W 40.7N', 40.7, -74],
  ['40.7N74.0W', 40.7, -74],
  [`43°44'21.0"N 7°25'40.8"E`, 43.739167, 7.428],
  ['43° 44′ 21″ N, 7° 25′ 40.8″ E', 43.739167, 7.428],
  [`43º44’21''N 7º25’40.8''E`, 43.739167, 7.428],
  ['43 44 21 N 7 25 40.8 E', 43.739167, 7.428],
  ['43:44:21N 7:25:40.8E', 43.739167, 7.428],
  ['N 43° 44.350 E 007° 25.680', 43.739167, 7.428],
  [`-0°30' -78°30'`, -0.5, -78.5],
  ['geo:43.7392,7.428,12;u=30', 43.7392, 7.428],
  ['geo:43.7392,-7.428?z=17', 43.7392, -7.428],
  ['geo:0,0?q=43.7392,7.428(Casino)', 43.7392, 7.428],
  ['geo:43.7392,7.428?q=Casino', 43.7392, 7.428],
  ['Latitude: 43.7392 Longitude: 7.428', 43.7392, 7.428],
  ['lon=7.428, lat=43.7392', 43.7392, 7.428],
  ['{"lat": 43.7392, "lng": 7.428}', 43.7392, 7.428],
])('reads %j', (text, lat, lng) => {
  expect(readCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
});

test.each([
  '',
  'Paris',
  '4 Avenue de la Madone',
  '10 20',
  '43.7392',
  '43,7392',
  '43,73',
  '2-16-3',
  '5 E 57',
  '91.0, 7.4',
  '43.7, 181.0',
  '43.7N 7.4N',
  '-43.7N 7.4E',
  `43°61'N 7°25'E`,
  '1.5, 2.5, 3.5',
  'geo:0,0?q=Casino',
])('takes %j for something else', (text) => {
  expect(readCoordinates(text)).toBeNull();
});

test('reads back any position written in decimal degrees', async () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
  await fc.assert(
    fc.property(degrees(90), degrees(180), fc.constantFrom(',', ', ', ' ', '; '), (lat, lng, gap) => {
      expect(readCoordinates(lat.toFixed(6) + gap + lng.toFixed(6))).toEqual({ lat, lng });
    }),
  );
});
