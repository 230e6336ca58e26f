import {
  choose,
  control,
  device,
  drag,
  eventually,
  expectAt,
  field,
  happen,
  header,
  lookAt,
  openApp,
  openEditor,
  press,
  see,
  seeMap,
  tap,
  type,
} from '../testing/drive';
import { EMPTY_CONTENTS, PALETTE, type LatLng } from '@route-map/core';
import { FULL_MAP, sampleContents } from '@route-map/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { BackHandler, I18nManager } from 'react-native';
import { afterThisTest } from '../testing/cleanUp';
import { SCREEN } from '../testing/fakeMaps';
import { countRenders, styleOf } from '../testing/hostTree';
import { mapView, marker, markers, polylines, routeLine, spotOf } from '../testing/nativeMap';
import { ownMap } from '../testing/scenes';

const HARBOUR = { lat: 43.7355, lng: 7.4212 };
const [A, B, C] = [
  { x: 80, y: 300 },
  { x: 280, y: 300 },
  { x: 280, y: 450 },
];
/** Android reports a touch in whole physical pixels. */
const TOUCH = 0.6;

const routeThrough = (...places: LatLng[]) => ({
  ...EMPTY_CONTENTS,
  points: places.map((place) => ({ id: randomUUID(), ...place })),
});
const selected = () => marker('selected-point').centre;

async function edit(contents = sampleContents()) {
  const { phone, id } = await openEditor(contents);
  return { phone, stored: () => ownMap(phone, id).contents };
}

async function drawThree() {
  const editing = await edit(EMPTY_CONTENTS);
  await lookAt(HARBOUR, 17);
  for (const spot of [A, B, C]) await tap(spot);
  return editing;
}

describe('drawing', () => {
  test('check 2: three taps give three markers, joined in tap order, and the distance', async () => {
    device.location = { latitude: HARBOUR.lat, longitude: HARBOUR.lng };
    await openApp();
    await press('New map');
    await type('Title', 'To the harbour');
    await press('Create');
    await seeMap();
    await eventually(() => expect(mapView().zoom).toBeCloseTo(17));
    expectAt(spotOf(HARBOUR), { x: SCREEN.width / 2, y: SCREEN.height / 2 }, 80);

    for (const spot of [A, B, C]) await tap(spot);
    expect(markers().map(({ text }) => text)).toEqual(['1', '2', '3']);
    [A, B, C].forEach((spot, index) => {
      expectAt(marker(`Point ${index + 1}`).centre, spot, TOUCH);
      expectAt(routeLine()[index], spot, TOUCH);
    });
    // 350 dp at 0.862 m each.
    expect(header()).toHaveTextContent(/302 m · 3 points/);
  });

  test('without the location a new map opens on the world, and it reopens where it was left', async () => {
    await edit(EMPTY_CONTENTS);
    expect(mapView().zoom).toBeCloseTo(2);
    // Wide and far north, where the mean of the edges is well off the middle.
    await lookAt({ lat: 65, lng: 178 }, 4);
    await press('Back');
    await press(await see('Harbour walk'));
    await seeMap();
    expect(mapView().zoom).toBeCloseTo(4, 5);
    expectAt(spotOf({ lat: 65, lng: 178 }), { x: SCREEN.width / 2, y: SCREEN.height / 2 });
  });

  test('field case: a tap on point 2 selects it and adds nothing, however it is reported', async () => {
    const { stored } = await edit();
    const before = stored();
    for (const order of ['marker first', 'map first'] as const) {
      for (const withAction of [false, true]) {
        await tap(marker('Point 2').centre, { order, withAction });
        await see('Point 2 of 3');
        expect(stored()).toBe(before);
        expect(control('Undo')).toBeDisabled();
        await press('Done');
      }
    }
  });

  test('a tap beside a point selects it, and one on empty map closes the pad', async () => {
    const { stored } = await drawThree();
    await tap({ x: B.x + 20, y: B.y });
    await see('Point 2 of 3');
    await tap({ x: 100, y: 450 });
    expect(screen.queryByTestId('cross-pad')).toBeNull();
    expect(stored().points).toHaveLength(3);
  });

  test('field case: a pan, a pinch and the pad add no point', async () => {
    const { stored } = await drawThree();
    await lookAt({ lat: HARBOUR.lat + 0.0002, lng: HARBOUR.lng }, 17);
    await lookAt(HARBOUR, 16.3);
    await tap(marker('Point 2').centre);
    await press('Move up');
    await press('Done');
    expect(stored().points).toHaveLength(3);
  });

  test('field case: finishing on the first point closes the loop', async () => {
    await drawThree();
    await tap(A);
    await press('Rejoin');
    expect(routeLine()).toHaveLength(4);
    expectAt(routeLine()[3], routeLine()[0], 0);
    // 250 dp more.
    expect(header()).toHaveTextContent(/51[67] m · 4 points/);
  });

  test('field case: a leg over the antimeridian is 213 m, short and closely fitted', async () => {
    const { stored } = await edit(routeThrough({ lat: -16.8, lng: 179.999 }, { lat: -16.8, lng: -179.999 }));
    expect(header()).toHaveTextContent(/213 m/);
    const [from, to] = stored().points.map(spotOf);
    expect(to.x - from.x).toBeGreaterThan(SCREEN.width / 2);
    expectAt(routeLine()[0], from);
    expectAt(routeLine().at(-1)!, to);
    expect(routeLine().filter(({ x }) => x < 0 || x > SCREEN.width)).toEqual([]);
  });

  test('field case: a route of 999.6 m reads "1.0 km"', async () => {
    await edit(routeThrough({ lat: 0, lng: 0 }, { lat: 999.6 / 111_195.08, lng: 0 }));
    expect(header()).toHaveTextContent(/1\.0 km/);
  });

  test('field case: Undo takes back a drag exactly, and a Clear in one step', async () => {
    const { stored } = await edit(sampleContents({ annotations: 1, notes: 1 }));
    const before = stored();
    const label = marker(/^Sign/).label!;
    await drag(label, C);
    expectAt(marker(label).tip, C);
    await press('Undo');
    expect(stored()).toEqual(before);
    expectAt(marker(label).tip, spotOf(before.annotations[0]));

    await press('Clear');
    expect([markers(), routeLine(), screen.queryAllByTestId(/^note-/)]).toEqual([[], [], []]);
    await press('Undo');
    expect(stored()).toEqual(before);
    expect([markers().length, routeLine().length]).toEqual([4, 3]);
    expect(screen.getByTestId('note-UL')).toBeOnTheScreen();
  });

  test('a route can start on the marker of the maker’s own position', async () => {
    const { stored } = await edit(EMPTY_CONTENTS);
    device.location = { latitude: HARBOUR.lat, longitude: HARBOUR.lng };
    await press('Where am I');
    await tap(await eventually(() => marker('You are here').centre));
    expect(stored().points).toHaveLength(1);
    expectAt(marker('Point 1').centre, spotOf(HARBOUR));
    expect(screen.queryByTestId('cross-pad')).toBeNull();
  });

  test('the arrows stay on top of the line as it changes', async () => {
    const levels = (testID: string) => polylines(testID).map(({ level }) => level);
    const expectStacked = () => {
      const [casing, line] = levels('route-line');
      expect(casing).toBeLessThan(line);
      expect(levels('route-arrows').length).toBeGreaterThan(1);
      expect(Math.min(...levels('route-arrows'))).toBeGreaterThan(line);
    };
    await drawThree();
    expectStacked();
    await tap(C);
    await press('Move left');
    expectStacked();
  });

  test('field case: a search for "+015.14440,+120.34964" goes there offline, and drops no point', async () => {
    const { phone, stored } = await edit();
    await happen(() => phone.setAirplaneMode(true));
    await press('Search');
    await type('Address or place', '+015.14440,+120.34964');
    await press(await see('15.1444, 120.34964'));
    expectAt(spotOf({ lat: 15.1444, lng: 120.34964 }), { x: SCREEN.width / 2, y: SCREEN.height / 2 }, 80);
    expect(mapView().zoom).toBeCloseTo(17);
    expect(stored().points).toHaveLength(3);

    const region = mapView().region();
    await press('Search');
    await type('Address or place', 'Monaco');
    await see('The search failed.');
    expect(mapView().region()).toEqual(region);
  });
});

describe('the cross pad', () => {
  const STEPS = { right: [10, 0], down: [0, 10], left: [-10, 0], up: [0, -10] };

  test.each([
    ['in a harbour', HARBOUR, [4, 12.4, 17, 20]],
    ['at 80° north', { lat: 80, lng: 15 }, [6, 19.5]],
    ['across the antimeridian', { lat: -16.8, lng: 179.999999 }, [5, 17, 20]],
  ])('check 3: five presses move the point 10 px, and the line follows, %s', async (_, place, zooms) => {
    const { stored } = await edit(routeThrough({ lat: place.lat - 0.01, lng: place.lng - 0.01 }, place));
    await tap(marker('Point 2').centre);
    for (const zoom of zooms) {
      await lookAt(stored().points[1], zoom);
      for (const [direction, [x, y]] of Object.entries(STEPS)) {
        const from = selected();
        await press(`Move ${direction}`, 5);
        expectAt(selected(), { x: from.x + x, y: from.y + y });
        expectAt(routeLine().at(-1)!, selected());
        expect(Math.abs(stored().points[1].lng)).toBeLessThanOrEqual(180);
      }
    }
  });

  test('each press ticks, and a run of presses is one undo step', async () => {
    const { stored } = await drawThree();
    const before = stored();
    await tap(B);
    device.haptics = [];
    await press('Move right', 5);
    await press('Move up', 2);
    expect(device.haptics).toEqual(Array(7).fill('tick'));
    await see('Moved 9.3 m');
    expectAt(marker('point-origin').centre, B, TOUCH);

    const after = stored();
    await press('Undo');
    expect(stored()).toEqual(before);
    await press('Redo');
    expect(stored()).toEqual(after);
  });

  test('Insert, Previous, Next, Delete point and Done', async () => {
    await drawThree();
    await tap(A);
    expect(control('Previous point')).toBeDisabled();
    await press('Insert');
    await see('Point 2 of 4');
    expectAt(selected(), { x: 180, y: 300 }, TOUCH);

    await press('Next point', 2);
    expect(control('Next point')).toBeDisabled();
    expect(control('Rejoin')).toBeDisabled();
    await press('Insert');
    await see('Point 4 of 5');
    expectAt(selected(), { x: 280, y: 375 }, TOUCH);

    await press('Previous point');
    await press('Delete point');
    await see('Point 2 of 4');
    await press('Done');
    expect(markers().map(({ text }) => text)).toEqual(['1', '2', '3', '4']);
    expectAt(marker('Point 3').centre, { x: 280, y: 375 }, TOUCH);
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
  });

  test('the system’s back button closes the pad first, and then the Editor', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    afterThisTest(() => listen.mockRestore());
    const handlers: (() => unknown)[] = [];
    listen.mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) };
    });
    const goBack = () => happen(() => handlers.some((handler) => handler()));

    await drawThree();
    await tap(B);
    await goBack();
    expect(screen.getByTestId('toolbar')).toBeOnTheScreen();
    await goBack();
    await see(/^3 points/);
    expect(screen.queryByTestId('toolbar')).toBeNull();
  });

  test('the camera moves only for a point that the pad would cover', async () => {
    await drawThree();
    const region = mapView().region();
    await tap({ x: 100, y: 680 });
    await tap(B);
    expect(mapView().region()).toEqual(region);
    await press('Next point', 2);
    expect(selected().y).toBeLessThan(572);
    expect(mapView().zoom).toBeCloseTo(17, 5);
  });

  test('holding an arrow repeats and speeds up, until release, a cancelled touch or the background', async () => {
    const { phone } = await drawThree();
    await tap(A);
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });
    afterThisTest(() => jest.useRealTimers());

    const touch = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { touches: [] } };
    const finger = (event: string) => happen(() => control('Move right').props[event](touch));
    const stepsIn = async (milliseconds: number) => {
      const [from, ticks] = [selected().x, device.haptics.length];
      await happen(() => jest.advanceTimersByTime(milliseconds));
      const steps = device.haptics.length - ticks;
      expect(selected().x - from).toBeCloseTo(2 * steps, 2);
      return steps;
    };

    await finger('onResponderGrant');
    expect(await stepsIn(300)).toBe(0);
    const early = await stepsIn(500);
    expect(early).toBeGreaterThan(2);
    expect(await stepsIn(500)).toBeGreaterThan(early);
    const atRelease = selected();
    await finger('onResponderRelease');
    expect(await stepsIn(1000)).toBe(0);
    expect(selected()).toEqual(atRelease);

    for (const end of [
      () => finger('onResponderTerminate'),
      () => happen(() => phone.setAppState('background')),
    ]) {
      await finger('onResponderGrant');
      expect(await stepsIn(600)).toBeGreaterThan(1);
      await end();
      expect(await stepsIn(1000)).toBe(0);
    }
  });

  test('on a full map, a press redraws the one point, the line and the readouts, and nothing else', async () => {
    const contents = sampleContents(FULL_MAP);
    await edit(contents);
    await lookAt(contents.points[250], 16);
    await tap(spotOf(contents.points[250]));
    await see(/^Point \d+ of 500/);
    expect(markers(/^Point/).length).toBeGreaterThan(5);
    expect(markers(/^Point/).length).toBeLessThan(100);
    expect(markers(/^(Sign|Bubble)/).length).toBeGreaterThan(3);
    expect(screen.getAllByTestId(/^note-/)).toHaveLength(6);

    const arrow = control('Move right');
    const nudge = () => arrow.props.onClick({ nativeEvent: {} });
    // Takes along any update that was already waiting to render.
    countRenders(() => mapView().forceUpdate());
    // The first press makes an undo step, which wakes the Undo button.
    const first = countRenders(nudge);
    expect(first.origins).toEqual([
      'EditedLine',
      'EditorSummary',
      'HistoryButtons',
      'PadReadout',
      'SelectedPointMarker',
    ]);
    const next = countRenders(nudge);
    expect(next.origins).toEqual(['EditedLine', 'EditorSummary', 'PadReadout', 'SelectedPointMarker']);
    expect([first.counts.Marker, next.counts.Marker]).toEqual([1, 1]);
  });

  test('at 500 points, a tap, Insert and Rejoin are refused with a message', async () => {
    const contents = sampleContents({ points: 500 });
    const { stored } = await edit(contents);
    await lookAt({ lat: 10, lng: 10 }, 17);
    await tap(A);
    await see('A route holds at most 500 points.');
    await press('Adjust points');
    await press('Insert');
    await press('Rejoin');
    await see('Point 1 of 500');
    expect(stored()).toEqual(contents);
  });
});

describe('signs, bubbles and notes', () => {
  async function addNote(text: string, position: string) {
    await press('Note');
    await type('Text', text);
    await choose('Position', position);
  }

  test('check 4: a sign "Gate B" in red L text on an M board stands at the tap', async () => {
    const { stored } = await drawThree();
    await press('Sign');
    const spot = { x: 150, y: 600 };
    const { latitude: lat, longitude: lng } = mapView().unproject(spot);
    await tap(spot);
    await type('Text', 'Gate B');
    await choose('Text colour', 'Red');
    await choose('Text size', 'L');
    await choose('Part to style', 'Sign');
    await choose('Sign colour', 'White');
    await choose('Sign size', 'M');
    await press('Save');

    const sign = marker('Sign: Gate B');
    expect(sign).toMatchObject({
      text: 'Gate B',
      fill: PALETTE.White,
      textStyle: { color: PALETTE.Red, fontSize: 22 },
    });
    expectAt(sign.tip, spotOf({ lat, lng }), TOUCH);
    expect(stored().annotations).toMatchObject([{ kind: 'sign', text_size: 'L', sign_size: 'M' }]);
    expect(stored().points).toHaveLength(3);
  });

  test('check 5: a second note at the upper right asks to replace, and leaves one there', async () => {
    const { stored } = await edit();
    await addNote('Meet at 9', 'Upper right');
    await press('Save');
    await addNote('Meet at 10', 'Upper right, taken');
    await see('Replace the note at upper right?');
    await press('Replace');
    await press('Save');
    expect(screen.getAllByTestId(/^note-/)).toHaveLength(1);
    expect(screen.getByTestId('note-UR')).toHaveTextContent('Meet at 10');
    expect(stored().notes).toMatchObject([{ position: 'UR', text: 'Meet at 10' }]);

    await press('Undo');
    expect(screen.getByTestId('note-UR')).toHaveTextContent('Meet at 9');
  });

  test('field case: composing "beimen" into 北门 saves exactly that, and the field is left alone', async () => {
    const { stored } = await drawThree();
    await press('Sign');
    await tap({ x: 150, y: 400 });
    const input = field('Text');
    for (const typed of ['b', 'bei', 'bei m', 'bei men', '北门']) {
      await fireEvent.changeText(input, typed);
      await eventually(() => expect(marker(/^Sign/).text).toBe(typed));
      expect(field('Text')).toBe(input);
      expect(input.props.value ?? input.props.defaultValue).toBe('');
    }
    await press('Save');
    expect(stored().annotations).toMatchObject([{ text: '北门' }]);
  });

  test('field case: an L bubble of 200 characters shows them all, with its tip on the anchor', async () => {
    const { stored } = await drawThree();
    const text = 'Turn left at the fountain. '.repeat(8).slice(0, 200);
    await press('Bubble');
    await tap({ x: 150, y: 400 });
    await type('Text', text);
    await choose('Text size', 'L');
    await choose('Part to style', 'Bubble');
    await choose('Bubble size', 'L');
    await press('Save');

    const bubble = marker(/^Bubble/);
    expect(bubble.text).toBe(text);
    expect(bubble.host.queryAll(({ props }) => props.numberOfLines > 0)).toEqual([]);
    expect(bubble.width).toBeLessThan(320);
    expectAt(bubble.tip, spotOf(stored().annotations[0]));
  });

  test('a tap on a sign’s post opens the sign and adds no point, however it is reported', async () => {
    const contents = sampleContents({ annotations: 1 });
    contents.annotations[0].lng += 0.002;
    const { stored } = await edit(contents);
    for (const order of ['marker first', 'map first'] as const) {
      const { x, y } = marker(/^Sign/).tip;
      await tap({ x, y: y - 4 }, { order });
      expect(field('Text')).toHaveDisplayValue(contents.annotations[0].text);
      expect(stored()).toEqual(contents);
      await press('Close');
    }
  });

  test('unsaved text is not lost without a question', async () => {
    await edit();
    await addNote('Bring water', 'Lower left');
    for (const leave of ['Close', 'Back']) {
      await press(leave);
      await see('Discard your text?');
      await press('Keep editing');
    }
    await press('Save');
    expect(screen.getByTestId('note-LL')).toHaveTextContent('Bring water');
  });

  test('field case: in a right-to-left locale, UL stays at the left and "Move right" moves right', async () => {
    const replaced = jest.replaceProperty(I18nManager, 'isRTL', true);
    afterThisTest(() => replaced.restore());
    await edit(sampleContents({ notes: 3 }));
    await tap(marker('Point 2').centre);

    // React Native swaps `left` and `right` wherever the inherited direction is right to left.
    const leftOf = (host) => {
      let holder = host;
      while (holder && !styleOf(holder).direction) holder = holder.parent;
      expect(holder && styleOf(holder).direction).toBe('ltr');
      return styleOf(host).left;
    };
    expect(leftOf(screen.getByTestId('note-UL'))).toBeLessThan(20);
    expect(leftOf(screen.getByTestId('note-UR'))).toBeGreaterThan(SCREEN.width / 2);
    expect(leftOf(control('Move right'))).toBeGreaterThan(leftOf(control('Move left')));
    const from = selected();
    await press('Move right', 5);
    expectAt(selected(), { x: from.x + 10, y: from.y });
  });
});
