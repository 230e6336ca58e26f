import {
  closeApp,
  control,
  device,
  enterCode,
  eventually,
  expectAt,
  happen,
  header,
  lookAt,
  openApp,
  openEditor,
  openViewer,
  press,
  see,
  seeMap,
  server,
  tap,
  type,
} from '../testing/drive';
import { EMPTY_CONTENTS, groupCode, PALETTE } from '@route-map/core';
import { sampleContents } from '@route-map/core/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { afterThisTest } from '../testing/cleanUp';
import { textOf } from '../testing/hostTree';
import { mapView, marker, markers, polylines, routeLine, spotOf } from '../testing/nativeMap';
import { createPhone, launchPhone, type Phone } from '../testing/phone';
import {
  movePoint,
  ownMap,
  ownSummaries,
  receivedSummaries,
  share,
  uploadAgain,
  viewed,
  watch,
} from '../testing/scenes';
import { followLink } from '../testing/screenModules';

async function sharedMap(contents = sampleContents(), title?: string) {
  const maker = await launchPhone(server.url);
  const { id, code } = await share(maker, contents, title);
  const change = (changes: object) => {
    maker.services.ownMaps.setContents(id, { ...ownMap(maker, id).contents, ...changes });
    return maker.services.sharing.upload(id);
  };
  return { maker, id, code, change };
}

async function upload() {
  await press('Upload');
  await press(screen.getByTestId('upload-now'));
}

const shownCode = () => eventually(() => textOf(screen.getByTestId('route-code')).replace(' ', ''));
const mayNotify = (phone: Phone) => eventually(() => expect(phone.system.permission).toBe('granted'));

function silenceErrors() {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  afterThisTest(() => errors.mockRestore());
  return errors;
}

describe('the Library', () => {
  test('check 1: a fresh install shows "No maps yet"', async () => {
    const phone = await openApp();
    await see('No maps yet');
    expect(control('New map')).toBeEnabled();
    expect(control('Enter code')).toBeEnabled();
    expect(phone.system.timesAsked).toBe(0);
  });

  test('a failed sign-in shows a banner, editing goes on, and Retry clears it', async () => {
    const phone = await createPhone(server.url, { timing: { firstRetry: 600_000, longestRetry: 600_000 } });
    phone.network.state = 'cut';
    await openApp(phone);
    await see('Not connected. You can still edit.');
    await press('New map');
    await type('Title', 'Walk');
    await press('Create');
    await seeMap();
    await tap({ x: 200, y: 400 });
    expect(header()).toHaveTextContent(/1 point/);

    phone.network.state = 'up';
    await press(await see('Retry'));
    await eventually(() => expect(phone.services.connection.store.getState().live).toBe(true));
    await eventually(() => expect(screen.queryByText(/Not connected/)).toBeNull());
  });

  test('a failed save shows a banner, and "Save again" keeps the edit', async () => {
    const { phone, id } = await openEditor(sampleContents());
    silenceErrors();
    phone.system.disk.failingWrites = Infinity;
    await tap({ x: 40, y: 400 });
    await see(/Could not save on this device/);

    phone.system.disk.failingWrites = 0;
    await press(await see('Save again'));
    await eventually(() => expect(screen.queryByText(/Could not save/)).toBeNull());
    phone.kill();
    await phone.launch();
    expect((await phone.services.ownMaps.open(id)).contents.points).toHaveLength(4);
  });

  test('a screen that crashes is reported, and the maps stay in reach', async () => {
    await openEditor(sampleContents());
    const errors = silenceErrors();
    const fault = new Error('The map view broke');
    mapView().render = () => {
      throw fault;
    };
    await happen(() => mapView().forceUpdate());
    await see('Something went wrong');
    expect(errors).toHaveBeenCalledWith(fault);

    await press('Go to my maps');
    await press(await see('Harbour walk'));
    await seeMap();
    expect(routeLine()).toHaveLength(3);
  });

  test('field case: "Fish & Chips <2>" stays text through a GPX export and import', async () => {
    const contents = sampleContents({ annotations: 1 });
    contents.annotations[0].text = 'Fish & Chips <2>';
    const { phone } = await openEditor(contents);
    await press('Back');
    await press('Options for Harbour walk');
    await press('Export GPX');
    await eventually(() => expect(device.sharedFiles).toHaveLength(1));
    const [file] = device.sharedFiles;
    expect(file).toMatchObject({ name: 'Harbour walk.gpx', mimeType: 'application/gpx+xml' });
    expect(file.text).toContain('Fish &amp; Chips &lt;2&gt;');

    device.pickedFile = file;
    await press('Import GPX');
    await seeMap();
    expect(ownSummaries(phone)).toHaveLength(2);
    expect(marker(/^Sign/).text).toBe('Fish & Chips <2>');
    contents.points.forEach((point, index) => expectAt(routeLine()[index], spotOf(point)));
  });

  test('a file that is not GPX, or too large, is refused with its cause', async () => {
    const phone = await openApp();
    for (const [file, cause] of [
      [{ text: '<html></html>' }, /not (a )?GPX/],
      [{ text: '', size: 21 * 2 ** 20 }, /20 MB/],
    ] as const) {
      device.pickedFile = file;
      await press('Import GPX');
      await see(cause);
      await press('OK');
    }
    expect(ownSummaries(phone)).toEqual([]);
  });
});

describe('uploading', () => {
  test('check 6: with one point, the Upload button is disabled', async () => {
    await openEditor(sampleContents({ points: 1 }));
    await press('Upload');
    expect(screen.getByTestId('upload-now')).toBeDisabled();
    await see('A map needs at least 2 points to be uploaded.');
  });

  test('check 7: an upload shows a code of 8 characters and version 1, to copy and to share', async () => {
    await openEditor(sampleContents());
    await upload();
    const code = await shownCode();
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    await see('Version 1');

    await press('Copy');
    expect(device.clipboard).toBe(code);
    await press('Share code');
    expect(device.sharedTexts).toEqual([
      `Harbour walk\nRoute code: ${groupCode(code)}\n${server.url}/m/${code}`,
    ]);

    await press('Close');
    await press('Back');
    await see(`Uploaded · ${code}`);
  });

  test('check 10: the maker’s own code says "This is your own map"', async () => {
    await openEditor(sampleContents());
    await upload();
    const code = await shownCode();
    await press('Back');
    await enterCode(code);
    await see('This is your own map');
    await press('Open in the Editor');
    await seeMap();
    expect(control('Upload')).toBeEnabled();
  });

  test('check 11: in airplane mode the edit is kept, and the upload says that it is offline', async () => {
    const { phone } = await openEditor(sampleContents());
    await happen(() => phone.setAirplaneMode(true));
    await tap({ x: 40, y: 400 });
    await upload();
    await see('Offline – try again');

    await closeApp(phone);
    await openApp(phone);
    await press(await see('Harbour walk'));
    await seeMap();
    expect(routeLine()).toHaveLength(4);
    expectAt(routeLine()[3], { x: 40, y: 400 }, 0.6);
  });

  test('field case: a title of 60 × 𠮷 and a sign in three scripts are the same on the other device', async () => {
    const [title, sign] = ['𠮷'.repeat(60), '北口 🚪 مخرج'];
    const maker = await openApp();
    await press('New map');
    await type('Title', `${title}𠮷`);
    await press('Create');
    await see(/at most 60|60 characters/);
    await type('Title', title);
    await press('Create');
    await seeMap();
    await lookAt({ lat: 35.68, lng: 139.76 }, 16);
    await tap({ x: 100, y: 300 });
    await tap({ x: 200, y: 500 });
    await press('Sign');
    await tap({ x: 250, y: 300 });
    await type('Text', sign);
    await press('Save');
    await upload();
    const code = await shownCode();
    await closeApp(maker);

    await openViewer(code);
    expect(within(header()).getByText(title)).toBeOnTheScreen();
    expect(marker(/^Sign/).text).toBe(sign);
  });
});

describe('receiving', () => {
  test('check 8: a code opens its map in the Viewer, and it is listed under Received', async () => {
    const contents = sampleContents();
    const { code } = await sharedMap(contents);
    await openViewer(code.toLowerCase());
    expectAt(marker('Start').centre, spotOf(contents.points[0]));
    expectAt(marker('Finish').centre, spotOf(contents.points[2]));
    expect(routeLine()).toHaveLength(3);
    expect(screen.queryByTestId('toolbar')).toBeNull();

    await press('Back');
    await eventually(() => control('Received', 'heading'));
    await see('Harbour walk');
    await see(/^3 points/);
  });

  test('Add by Code names an unknown code, and a missing network', async () => {
    const phone = await openApp();
    await enterCode('ZZZZ2222');
    await see('Code not found');
    await happen(() => phone.setAirplaneMode(true));
    await type('Route code', 'ZZZZ3333');
    await press('Add');
    await see('Offline – try again');
  });

  test('check 9: a moved point reaches the open Viewer with its banner, and the camera stays', async () => {
    const { maker, id, code } = await sharedMap();
    await openViewer(code);
    const [region, before] = [mapView().region(), routeLine()[1]];

    const moved = movePoint(maker, id).points[1];
    await maker.services.sharing.upload(id);
    await see('Updated just now');
    expectAt(routeLine()[1], spotOf(moved));
    expect(routeLine()[1].y).toBeLessThan(before.y - 1);
    expectAt(marker('change-mark').centre, spotOf(moved));
    expect(mapView().region()).toEqual(region);
  });

  test('check 9: a phone in the background gets one push, and a tap on it opens the Viewer', async () => {
    const { maker, id, code } = await sharedMap(sampleContents(), 'Fish & Chips <2>');
    const phone = await openViewer(code);
    await mayNotify(phone);
    await press('Back');
    await happen(() => phone.setAppState('background'));

    const moved = movePoint(maker, id).points[1];
    await maker.services.sharing.upload(id);
    await see('New changes');
    await eventually(() => expect(phone.system.shown).toHaveLength(1));
    await happen(() => {
      phone.tapNotification();
      phone.setAppState('active');
    });
    await see(/· Live$/);
    expectAt(routeLine()[1], spotOf(moved));
    expect(phone.system.shown).toMatchObject([{ content: { title: 'Fish & Chips <2>' } }]);
    expect(maker.system.shown).toEqual([]);
  });

  test('check 12: when the maker deletes the map, the recipient sees the notice and keeps the copy', async () => {
    const recipient = await launchPhone(server.url);
    const { phone: maker } = await openEditor(sampleContents());
    await upload();
    const code = await shownCode();
    await watch(recipient, code);
    await press('Back');
    await press('Options for Harbour walk');
    await press('Delete');
    await see('Delete “Harbour walk”?');
    await press('Delete');
    await see('No maps yet');
    await eventually(() => expect(viewed(recipient, code).removed).toBe(true));
    await closeApp(maker);
    await recipient.quit();

    await openApp(recipient);
    await press(await see('Received'));
    await press(await see('Removed by its maker'));
    await see('This map was removed by its maker');
    expect(routeLine()).toHaveLength(3);
  });

  test('check 12: the notice reaches a Viewer that is open', async () => {
    const { maker, id, code } = await sharedMap();
    await openViewer(code);
    await maker.services.sharing.deleteMap(id);
    await see('This map was removed by its maker');
    expect(routeLine()).toHaveLength(3);
  });

  test('field case: a sign whose text or colour alone has changed is redrawn', async () => {
    const contents = sampleContents({ annotations: 1 });
    let sign = { ...contents.annotations[0], text: 'Gate A' };
    const { code, change } = await sharedMap({ ...contents, annotations: [sign] });
    await openViewer(code);
    const { width, height } = marker(/^Sign/);

    for (const edit of [{ text: 'Gate B' }, { sign_color: PALETTE.Teal }, { text_color: PALETTE.Red }]) {
      sign = { ...sign, ...edit };
      await change({ annotations: [sign] });
      const { text, sign_color: fill, text_color: color } = sign;
      await eventually(() =>
        expect(marker(/^Sign/)).toMatchObject({ width, height, text, fill, textStyle: { color } }),
      );
    }
  });

  test('notes arrive live, and a changed one unfolds', async () => {
    const contents = sampleContents({ notes: 1 });
    const { code, change } = await sharedMap(contents);
    await openViewer(code);
    const [first] = contents.notes;
    expect(screen.getByTestId('note-UL')).toHaveTextContent(first.text, { exact: false });
    await press('Fold notes');
    expect(screen.getByTestId('note-UL')).not.toHaveTextContent(first.text, { exact: false });

    const added = {
      ...sampleContents({ notes: 6 }).notes[5],
      text: 'Last train 23:10',
      bg_color: PALETTE.Pink,
    };
    await change({ notes: [{ ...first, text: 'Use gate B' }, added] });
    await see('Updated just now');
    expect(screen.getByTestId('note-UL')).toHaveTextContent('Use gate B');
    expect(screen.getByTestId('note-LR')).toHaveAccessibleName('Lower right note, updated: Last train 23:10');
    expect(screen.getByTestId('note-LR')).toHaveStyle({ backgroundColor: PALETTE.Pink });

    await change({ notes: [added] });
    await eventually(() => expect(screen.queryByTestId('note-UL')).toBeNull());
  });

  test('field case: an out-and-back route shows its start, finish and both directions', async () => {
    const { points } = sampleContents();
    const there = { ...points[1], lat: points[0].lat + 0.002, lng: points[0].lng };
    const back = { ...points[0], id: points[2].id };
    const { code } = await sharedMap({ ...EMPTY_CONTENTS, points: [points[0], there, back] });
    await openViewer(code);

    const ends = marker('Start and finish');
    expectAt(ends.centre, spotOf(back));
    expect(new Set(ends.text).size).toBe(2);
    const headings = polylines('route-arrows').map(({ corners: [arm, point] }) => Math.sign(point.y - arm.y));
    expect(new Set(headings)).toEqual(new Set([-1, 1]));
  });

  test('field case: each of ten L signs within 50 m can be read', async () => {
    const contents = sampleContents({ points: 10, annotations: 10 });
    const [{ lat, lng }] = contents.points;
    const annotations = contents.annotations.map((sign, index) => ({
      ...sign,
      kind: 'sign',
      lat: lat + index * 3e-5,
      lng: lng + index * 3e-5,
      text: `Stall ${index}`,
      text_size: 'L',
      sign_size: 'L',
    }));
    const { code } = await sharedMap({ ...contents, annotations });
    await openViewer(code);

    for (const sign of annotations) {
      await press('Signs and notes');
      await press(screen.getAllByText(sign.text).find((words) => words.props.allowFontScaling !== false)!);
      expect(marker(`Sign: ${sign.text}`).text).toBe(sign.text);
      expectAt(marker(`Sign: ${sign.text}`).tip, spotOf(sign));
      // A sign that has shrunk to a badge no longer stands on a post.
      const badges = markers(/^Sign/).filter(({ text }) => !text.startsWith('Stall'));
      expect(badges.length).toBeGreaterThan(0);
      for (const { centre, host } of badges) expectAt(centre, mapView().project(host.props.coordinate));
    }
  });
});

describe('Settings', () => {
  test('with the switch off, an update arrives without a notification', async () => {
    const { maker, id, code } = await sharedMap();
    const phone = await openViewer(code);
    await mayNotify(phone);
    await press('Back');
    await press('Settings');
    await press(await see('System permission settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    const setSwitch = (isOn: boolean) =>
      fireEvent(screen.getByLabelText('Notifications'), 'valueChange', isOn);

    await setSwitch(false);
    await uploadAgain(maker, id);
    await eventually(() => expect(receivedSummaries(phone)).toMatchObject([{ version: 2 }]));
    await setSwitch(true);
    await maker.services.ownMaps.rename(id, 'Third version');
    await maker.services.sharing.upload(id);
    await eventually(() =>
      expect(phone.system.shown).toMatchObject([{ content: { title: 'Third version' } }]),
    );
  });

  test('"Delete all my data" deletes nothing offline, and everything online', async () => {
    const { phone } = await openEditor(sampleContents());
    await upload();
    const recipient = await launchPhone(server.url);
    const code = await shownCode();
    await watch(recipient, code);
    await press('Back');
    await press('Settings');
    const deleteAll = async (isOffline: boolean) => {
      await happen(() => phone.setAirplaneMode(isOffline));
      await press(await see('Delete all my data'));
      await press('Delete everything');
    };

    await deleteAll(true);
    await see('Nothing was deleted from this device.');
    expect(ownSummaries(phone)).toHaveLength(1);
    await deleteAll(false);
    await see('No maps yet');
    await eventually(() => expect(viewed(recipient, code).removed).toBe(true));
  });
});

describe('starting the app', () => {
  test('a link opens its map, with the app closed or running, and Back leads to the Library', async () => {
    const [first, second] = [await sharedMap(), await sharedMap(sampleContents({ points: 5 }), 'Hill walk')];
    device.launchUrl = `sharedroutemap://m/${first.code}`;
    await openApp();
    await see(/· Live$/);
    expect(routeLine()).toHaveLength(3);

    await happen(() => followLink(`sharedroutemap://m/${second.code.toLowerCase()}`));
    await eventually(() => expect(header()).toHaveTextContent(/Hill walk.*Live/));
    expect(markers('Start')).toHaveLength(1);
    await press('Back');
    await see('Harbour walk');
    await see('Hill walk');
  });

  test('a link with an unknown code says so', async () => {
    device.launchUrl = 'sharedroutemap://m/ZZZZ4444';
    await openApp();
    await see('Code not found');
  });

  test('field case: a notification tapped with the app closed opens the Viewer, and the next launch the Library', async () => {
    const { maker, id, code } = await sharedMap();
    const phone = await openViewer(code);
    await mayNotify(phone);
    await closeApp(phone);
    await uploadAgain(maker, id);
    await phone.wake();
    expect(phone.system.shown).toHaveLength(1);

    phone.tapNotification();
    await openApp(phone);
    await see(/· Live$/);
    expect(viewed(phone, code).version).toBe(2);

    await closeApp(phone);
    await openApp(phone);
    await see('No maps yet');
    await eventually(() => expect(phone.services.connection.store.getState().live).toBe(true));
    expect(control('My maps', 'heading')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-frame', { includeHiddenElements: true })).toBeNull();
  });

  test('field case: a cold start offline shows the route, signs and notes, with the copy’s age', async () => {
    const contents = sampleContents({ annotations: 1, notes: 2 });
    const { code } = await sharedMap(contents);
    const phone = await openViewer(code);
    await closeApp(phone);

    phone.setAirplaneMode(true);
    device.launchUrl = `sharedroutemap://m/${code}`;
    await openApp(phone);
    await see('Offline – showing saved version');
    await see(/^Last checked (just now|1 min ago)/);
    expect(routeLine()).toHaveLength(3);
    expect(marker(/^Sign/).text).toBe(contents.annotations[0].text);
    expect(screen.getAllByTestId(/^note-/)).toHaveLength(2);

    await happen(() => phone.setAirplaneMode(false));
    await see(/· Live$/);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
