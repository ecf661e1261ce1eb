import { fireEvent, screen } from 'expo-router/testing-library';

import { PLAYER_ID } from '../../src/demo/heos/heos-commands';
import { MODELS } from '../../src/demo/models';
import { HEOS_PORT } from '../../src/domain/network';
import { REPLY_DURATION_MS, adjustControl, pressControl } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const MINI_PLAYER = { name: /^Now playing/ };
const FILM_WITH_MUSIC_IN_ZONE_2 = {
  zones: { main: { inputCode: 'MPLAY' }, zone2: { power: true, inputCode: 'NET' } },
};
const SONG = { type: 'song', song: 'First Light', mid: 'track-9', sid: 10 };

function renderPlayer(initialState = {}, simulatorOptions = {}) {
  return renderConnectedApp({
    initialUrl: '/modals/now-playing',
    simulator: { initialState, ...simulatorOptions },
  });
}

/** Announces a new track, and answers the client's query with `payload`. */
async function reportMedia(simulator, payload) {
  const message = `pid=${PLAYER_ID}`;
  const command = 'player/get_now_playing_media';
  simulator.setFaults({ ignoredCommandPrefixes: [`heos://${command}`] });
  for (const line of [
    { heos: { command: 'event/player_now_playing_changed', message } },
    { heos: { command, result: 'success', message }, payload },
  ]) {
    simulator.sendRawText(`${JSON.stringify(line)}\r\n`, HEOS_PORT);
    await advanceTime(200);
  }
}

function queryArt() {
  return screen.queryByTestId('album-art', { includeHiddenElements: true });
}

function getArtSource() {
  return queryArt().props.source[0];
}

function failArt() {
  fireEvent(queryArt(), 'error', { nativeEvent: { error: 'HTTP 404' } });
}

describe('mini-player', () => {
  test('shows the track of the receiver’s own player, which is not the first', async () => {
    await renderConnectedApp();
    expect(screen.getByRole('button', MINI_PLAYER)).toHaveAccessibleName(
      'Now playing, Night Drive, Sample Band',
    );
  });

  test('opens Now Playing, which closes back to Home', async () => {
    await renderConnectedApp();
    await pressControl('button', MINI_PLAYER.name);
    expect(screen).toHavePathname('/modals/now-playing');
    await pressControl('button', 'Close');
    expect(screen).toHavePathname('/');
  });

  test('hides the last track during a film', async () => {
    const { simulator } = await renderConnectedApp();
    simulator.pressRemoteCommand('SIMPLAY');
    await advanceTime(REPLY_DURATION_MS);
    expect(screen.queryByRole('button', MINI_PLAYER)).toBeNull();
  });

  test('hides a physical input that HEOS reports as a station', async () => {
    const { simulator } = await renderConnectedApp();
    await reportMedia(simulator, { type: 'station', song: 'Optical', mid: 'inputs/optical_in_1' });
    expect(screen.queryByRole('button', MINI_PLAYER)).toBeNull();
  });

  test('names the zone when the music is not in the main zone', async () => {
    await renderConnectedApp({ simulator: { initialState: FILM_WITH_MUSIC_IN_ZONE_2 } });
    expect(screen.getByText('Zone 2 · Sample Band')).toBeOnTheScreen();
  });

  test('leaves receiver control working while HEOS is down', async () => {
    const { simulator } = await renderConnectedApp({ faults: { isHeosDisabled: true } });
    await pressControl('switch', /^Mute/);
    expect(simulator.getState().zones.main.mute).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('playback', () => {
  test('pauses and resumes', async () => {
    const { simulator } = await renderPlayer();
    await pressControl('button', 'Pause');
    expect(simulator.getState().heos.playState).toBe('pause');
    await pressControl('button', 'Play');
    expect(simulator.getState().heos.playState).toBe('play');
  });

  test.each([
    { name: 'Next track', expected: 'The Test Tones · Salt & Cedar' },
    { name: 'Previous track', expected: 'Pink Noise Trio · Last Train Home' },
  ])('$name shows $expected', async ({ name, expected }) => {
    await renderPlayer();
    await pressControl('button', name);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('advances the progress without rendering the rest again', async () => {
    await renderPlayer();
    const getPositionText = () => screen.getByRole('progressbar').props['aria-valuetext'];
    const initialPositionText = getPositionText();
    const titleProps = screen.getByText('Night Drive').props;
    await advanceTime(5_000);
    expect(getPositionText()).not.toBe(initialPositionText);
    expect(screen.getByText('Night Drive').props).toBe(titleProps);
  });

  test('offers radio Stop, and neither skip nor progress', async () => {
    await renderPlayer({ heos: { source: 'radio' } });
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Pause|track/ })).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('shows the input in place of a placeholder title', async () => {
    const { simulator } = await renderPlayer();
    await reportMedia(simulator, { ...SONG, song: 'Url Stream' });
    expect(screen.queryByText('Url Stream')).toBeNull();
    expect(screen.getAllByText('HEOS Music')).toHaveLength(2);
  });

  test('controls the volume of the zone that is playing', async () => {
    const { listCommands } = await renderPlayer(FILM_WITH_MUSIC_IN_ZONE_2);
    adjustControl('Zone 2 volume', 1);
    await advanceTime(REPLY_DURATION_MS);
    expect(listCommands()).toEqual(['Z241']);
  });

  test('keeps working while port 23 is refused', async () => {
    const { simulator } = await renderPlayer();
    await reconnectWithFaults(simulator, { isControlPortRefused: true });
    await pressControl('button', 'Pause');
    expect(simulator.getState().heos.playState).toBe('pause');
  });
});

describe('art', () => {
  test('uses a new cache key for a new track with the same URL', async () => {
    const { simulator } = await renderPlayer();
    const song = { ...SONG, image_url: 'https://art.example/current.jpg' };
    await reportMedia(simulator, song);
    const firstCacheKey = getArtSource().cacheKey;
    await reportMedia(simulator, { ...song, song: 'Second Light' });
    expect(getArtSource().cacheKey).not.toBe(firstCacheKey);
  });

  test('tries the unescaped URL once, and then leaves the placeholder', async () => {
    const { simulator } = await renderPlayer();
    await reportMedia(simulator, { ...SONG, image_url: 'https://art.example/?id%3D7' });
    failArt();
    expect(getArtSource().uri).toBe('https://art.example/?id=7');
    failArt();
    expect(queryArt()).toBeNull();
  });

  test('loads the art of the track after one whose art failed', async () => {
    await renderPlayer();
    failArt();
    await pressControl('button', 'Next track');
    expect(queryArt()).not.toBeNull();
  });

  test('requests no unknown demo art', async () => {
    const { simulator } = await renderPlayer();
    await reportMedia(simulator, { ...SONG, image_url: 'demo-art://unknown' });
    expect(queryArt()).toBeNull();
  });
});

describe('without a track', () => {
  test('says that nothing is playing in standby', async () => {
    await renderPlayer({ zones: { main: { power: false } } });
    expect(screen.getByText('Nothing playing')).toBeOnTheScreen();
  });

  test('says that a unit without HEOS has no track details', async () => {
    await renderPlayer({}, { model: MODELS.avrX2000 });
    expect(screen.getByText('No track details')).toBeOnTheScreen();
  });

  test('says that HEOS is not answering', async () => {
    const { simulator } = await renderPlayer();
    await reconnectWithFaults(simulator, { isHeosDisabled: true });
    expect(screen.getByText('Waiting for HEOS')).toBeOnTheScreen();
  });

  test('drops the track while the receiver is unreachable', async () => {
    const { simulator } = await renderPlayer();
    simulator.setPluggedIn(false);
    await advanceTime(3_000);
    expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
    expect(screen.queryByText('Night Drive')).toBeNull();
  });
});
