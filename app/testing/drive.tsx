// Runs the whole app on a fake phone, and works it as a user would.
import { device, INSETS } from './screenModules';
import type { LatLng, MapContents } from '@route-map/core';
import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { App } from '../App';
// Loaded here, so that no test's patience is spent on compiling them.
import '../screens/makerScreens';
import { afterThisTest } from './cleanUp';
import { SCREEN, type Spot } from './fakeMaps';
import { hostsOfType, measure, styleOf } from './hostTree';
import { drawMarkers, mapView, marker, tapEvents, toNative, type Delivery } from './nativeMap';
import { createPhone, type Phone } from './phone';
import { serverForThisFile } from './server';
import { until } from './until';

export { device };
export const server = serverForThisFile();

const BAR_HEIGHTS = { header: 68, toolbar: 60, 'cross-pad': 204, credits: 34 };
const withTestId = (id: string) => screen.container.queryAll(({ props }) => props.testID === id);

function freeArea(area: TestInstance) {
  const bars = (['toolbar', 'cross-pad'] as const).map((id) => withTestId(id).length * BAR_HEIGHTS[id]);
  const sheet = styleOf(area.parent!.children.at(-1) as TestInstance).height;
  const below = sheet ?? Math.max(...bars) + BAR_HEIGHTS.credits + INSETS.bottom;
  const y = INSETS.top + BAR_HEIGHTS.header;
  return { x: 0, y, width: SCREEN.width, height: SCREEN.height - y - below };
}

const told = new WeakMap<TestInstance, string>();

/** The layout and map events that a phone would send for what is rendered now, and has not sent yet. */
function dueEvents() {
  const layouts: [TestInstance, object][] = [
    ...withTestId('map-frame').map((host) => [host, { x: 0, y: 0, ...SCREEN }]),
    ...withTestId('map-free-area').map((host) => [host, freeArea(host)]),
    ...hostsOfType('NativeMarker').map((host) => [host.children[0], measure(host)]),
  ];
  const isNews = (host: TestInstance, news: string) => told.get(host) !== news && told.set(host, news);
  return [
    ...layouts
      .filter(([host, layout]) => host.props.onLayout && isNews(host, JSON.stringify(layout)))
      .map(
        ([host, layout]) =>
          () =>
            host.props.onLayout({ nativeEvent: { layout } }),
      ),
    ...hostsOfType('NativeMap')
      .filter((host) => isNews(host, 'ready'))
      .map((host) => host.props.onMapReady),
  ];
}

/** Lays out and draws until nothing more changes. */
async function settle() {
  for (let events = dueEvents(); events.length > 0; events = dueEvents()) {
    await act(() => events.forEach((send) => send()));
  }
  drawMarkers();
}

/** Does something to the app from outside, and lets the screen follow. */
export async function happen(event: () => unknown) {
  await act(event);
  await settle();
}

/** Waits for the expectations in `check` to hold on the screen. */
export function eventually<Result>(check: () => Result) {
  return until(async () => {
    await settle();
    return check();
  });
}

export const see = (text: string | RegExp) => eventually(() => screen.getByText(text));
export const seeMap = () => eventually(() => screen.getByTestId('map-header') && mapView());
export const header = () => screen.getByTestId('map-header');

/** The last one, since a dialog lies over the screen that it repeats a word of. */
export const control = (name: string | RegExp, role = 'button') =>
  screen.getAllByRole(role, { name }).at(-1)!;

export async function press(target: string | RegExp | TestInstance, times = 1) {
  const isName = typeof target === 'string' || target instanceof RegExp;
  const element = isName ? await eventually(() => control(target)) : target;
  for (let count = 0; count < times; count++) {
    await fireEvent.press(element);
    await settle();
  }
}

export const choose = (group: string, name: string) =>
  press(within(screen.getByLabelText(group)).getByRole('radio', { name }));

export const field = (label: string) =>
  screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput')!;

export async function type(label: string, text: string) {
  await fireEvent.changeText(await eventually(() => field(label)), text);
  await settle();
}

export async function tap(spot: Spot, delivery?: Delivery) {
  for (const event of tapEvents(spot, delivery)) await happen(event);
}

export const drag = (label: string, to: Spot) =>
  happen(() => {
    const { draggable, onDragEnd } = marker(label).host.props;
    if (draggable) onDragEnd({ nativeEvent: { coordinate: mapView().unproject(to) } });
  });

/** Pans and pinches. */
export const lookAt = (place: LatLng, zoom: number) =>
  happen(() => mapView().gestureTo(toNative(place), zoom));

/** Starts the app, on a new phone unless one is given. */
export async function openApp(phone?: Phone) {
  phone ??= await createPhone(server.url);
  // Answers from a real server arrive whenever they do, so React schedules its own work, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  afterThisTest(cleanup);
  await render(<App services={phone.services} />);
  return phone;
}

export async function closeApp(phone: Phone) {
  await cleanup();
  await phone.quit();
}

/** Starts the app on a phone that holds this map, and opens it from the Library. */
export async function openEditor(contents: MapContents) {
  const phone = await openApp();
  await see('No maps yet');
  const id = await phone.services.ownMaps.create('Harbour walk', contents);
  await press(await see('Harbour walk'));
  await seeMap();
  return { phone, id };
}

export async function enterCode(code: string) {
  await press('Enter code');
  await type('Route code', code);
  await press('Add');
}

/** Starts the app on a new phone, adds the code, and waits until its map is live. */
export async function openViewer(code: string) {
  const phone = await openApp();
  await enterCode(code);
  await see(/· Live$/);
  return phone;
}

export function expectAt(actual: Spot, expected: Spot, within = 0.05) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  expect(distance <= within ? expected : actual).toEqual(expected);
}
