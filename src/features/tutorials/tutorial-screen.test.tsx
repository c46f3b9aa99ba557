import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, NativeModules } from 'react-native';

import { LOAD_TIMEOUT_MS } from './use-playback-status';
import { OFFLINE_STATE, ONLINE_STATE, setNetworkState } from '../../../test/fakes/fake-network';
import { pressButton } from '../../../test/support/calculator-actions';
import { INCLUDE_HIDDEN } from '../../../test/support/element-queries';
import { advanceTime, renderApp } from '../../../test/support/render-app';

const LOADING_MESSAGE = 'Loading video…';
const OFFLINE_MESSAGE = 'Videos need an internet connection.';
const ERROR_MESSAGE = 'This video couldn’t be played.';

function renderTutorial(id = 'cosine') {
  return renderApp({ initialUrl: `/tutorial/${id}` });
}

function queryVideo() {
  return screen.queryByTestId('tutorial-video', INCLUDE_HIDDEN);
}

function emitVideoEvent(eventName: 'videoLoad' | 'videoProgress' | 'videoError', nativeEvent = {}) {
  fireEvent(queryVideo(), eventName, { nativeEvent });
}

describe('playback', () => {
  test('resolves the URL of the record against the configured host', async () => {
    await renderTutorial('cosine');

    expect(queryVideo().props.src.uri).toBe('https://example.com/tutorials/cosine.mp4');
  });

  test('shows the loading state on mount', async () => {
    await renderTutorial();

    expect(screen.getByText(LOADING_MESSAGE)).toBeVisible();
  });

  test('hides the loading state when the video has loaded', async () => {
    await renderTutorial();

    emitVideoEvent('videoLoad');

    expect(screen.queryByText(LOADING_MESSAGE)).toBeNull();
  });

  test('starts playback when the video has loaded', async () => {
    await renderTutorial();

    emitVideoEvent('videoLoad');

    expect(queryVideo()).toHaveProp('paused', false);
  });

  test('cancels the load timeout when the video has loaded', async () => {
    await renderTutorial();
    emitVideoEvent('videoLoad');

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(queryVideo()).toHaveProp('paused', false);
  });
});

describe('playback error', () => {
  test.each([
    ['an ExoPlayer error', { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS', errorCode: '22004' }],
    ['an AVPlayer error', { code: -1100, domain: 'NSURLErrorDomain' }],
    ['a string', 'Player item failed'],
  ])('shows the error message for %s', async (_description, error) => {
    await renderTutorial();

    emitVideoEvent('videoError', { error });

    expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
  });

  test('shows the error message when loading times out', async () => {
    await renderTutorial();

    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.getByText(ERROR_MESSAGE)).toBeVisible();
  });

  test('announces the error message', async () => {
    await renderTutorial();

    emitVideoEvent('videoError');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(ERROR_MESSAGE);
  });

  test('retries from the position of the error', async () => {
    const { user } = await renderTutorial();
    emitVideoEvent('videoLoad');
    emitVideoEvent('videoProgress', { currentTime: 31.5 });
    emitVideoEvent('videoError');

    await pressButton(user, 'Try again');

    expect(queryVideo().props.src.startPosition).toBe(31_500);
  });
});

describe('network state', () => {
  test.each([
    ['without a connection', OFFLINE_STATE],
    ['on a network without internet access', { isConnected: true, isInternetReachable: false }],
  ])('shows the offline message %s', async (_description, networkState) => {
    setNetworkState(networkState);

    await renderTutorial();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });

  test('loads the video while the network state is unknown', async () => {
    setNetworkState({});

    await renderTutorial();

    expect(screen.getByText(LOADING_MESSAGE)).toBeVisible();
  });

  test('loads the video when the connection returns', async () => {
    setNetworkState(OFFLINE_STATE);
    await renderTutorial();

    act(() => setNetworkState(ONLINE_STATE));

    expect(screen.getByText(LOADING_MESSAGE)).toBeVisible();
  });

  test('retries on request although the system reports no connection', async () => {
    setNetworkState(OFFLINE_STATE);
    const { user } = await renderTutorial();

    await pressButton(user, 'Try again');

    expect(screen.getByText(LOADING_MESSAGE)).toBeVisible();
  });

  test('continues a loaded video when the connection is lost', async () => {
    await renderTutorial();
    emitVideoEvent('videoLoad');

    act(() => setNetworkState(OFFLINE_STATE));

    expect(queryVideo()).toHaveProp('paused', false);
  });

  test('shows the offline message when the player fails before the system reports the lost connection', async () => {
    await renderTutorial();
    emitVideoEvent('videoError');

    act(() => setNetworkState(OFFLINE_STATE));

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });
});

describe('navigation', () => {
  test('unmounts the player on going back', async () => {
    const { user } = await renderTutorial();
    emitVideoEvent('videoLoad');

    await pressButton(user, 'Back');

    expect(queryVideo()).toBeNull();
  });

  test('pauses while another screen is on top', async () => {
    await renderTutorial();
    emitVideoEvent('videoLoad');

    act(() => router.push('/tutorial/unknown'));

    expect(queryVideo()).toHaveProp('paused', true);
  });

  test('exits fullscreen before the player is unmounted', async () => {
    await renderTutorial();

    emitVideoEvent('videoError');

    expect(NativeModules.VideoManager.setFullScreenCmd).toHaveBeenCalledWith(expect.any(Number), false);
  });

  test('replaces a failed video with the tutorial selected under "More tutorials"', async () => {
    const { user } = await renderTutorial();
    emitVideoEvent('videoError');

    await user.press(screen.getByRole('button', { name: /^Amplitude, .*, video$/ }));

    expect(queryVideo().props.src.uri).toBe('https://example.com/tutorials/amplitude.mp4');
  });

  test('omits the current tutorial from "More tutorials"', async () => {
    await renderTutorial('cosine');

    expect(screen.getAllByRole('button', { name: /, video$/ })).toHaveLength(4);
    expect(screen.queryByRole('button', { name: /^Cosine/ })).toBeNull();
  });

  test('shows a not-found state for an unknown id', async () => {
    await renderTutorial('unknown');

    expect(screen.getByRole('heading', { name: 'Tutorial not found' })).toBeVisible();
  });

  test('opens the first tutorial from the not-found state', async () => {
    const { user } = await renderTutorial('unknown');

    await pressButton(user, 'Watch the first tutorial');

    expect(screen.getByRole('heading', { name: 'Sine on the unit circle' })).toBeVisible();
  });
});
